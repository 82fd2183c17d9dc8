import {screen} from '@testing-library/react-native';
import {getCategoryItems, getItem} from '../../../src/catalog';
import {getBundledSource} from '../../../src/catalog/media';
import {splitAksharas} from '../../../src/domain/aksharas';
import {splitWords} from '../../../src/domain/words';
import {getControl, pressControls} from '../../appDriver';
import {
  answerQuestion,
  findQuestionItem,
  placeTiles,
  startFavoritesQuiz,
} from './quizDriver';

// Each has at least two tiles, all different.
const words = ['03', '04', '06', '11'].map(suffix =>
  getItem(`word_family_${suffix}`),
);

const genderedPhrases = getCategoryItems('phrase_daily_life').filter(
  item => item.femaleSpeakerVariant,
);

describe('the builders', () => {
  test('accept the correct order after a tile is removed and placed again', async () => {
    const quiz = await startFavoritesQuiz('Word builder', words);
    const [firstText, secondText, ...otherTexts] = splitAksharas(
      findQuestionItem(quiz).hindi,
    );
    await placeTiles([secondText, firstText]);
    await pressControls(`Take back ${secondText}`);
    await placeTiles([secondText, ...otherTexts]);
    await pressControls('Check');

    expect(screen.getByText('Correct')).toBeOnTheScreen();
  });

  test('enable Check only when every slot is filled', async () => {
    const quiz = await startFavoritesQuiz('Word builder', words);
    const texts = splitAksharas(findQuestionItem(quiz).hindi);
    await placeTiles(texts.slice(0, -1));
    expect(getControl('Check')).toBeDisabled();

    await placeTiles(texts.slice(-1));
    expect(getControl('Check')).toBeEnabled();
  });

  test('reject the wrong order', async () => {
    const quiz = await startFavoritesQuiz('Phrase builder', genderedPhrases);
    const item = await answerQuestion(quiz, {isCorrect: false});

    expect(screen.getByText('Not quite')).toBeOnTheScreen();
    expect(screen.getByText(item.hindi)).toBeOnTheScreen();
  });
});

describe.each([true, false])('with showRoman %s', showRoman => {
  test.each([
    'Listen & pick meaning',
    'Meaning to Hindi',
    'Picture match',
    'Word builder',
  ])('%s follows the setting', async title => {
    const quiz = await startFavoritesQuiz(title, words, {
      settings: {showRoman},
    });
    const item = await answerQuestion(quiz);

    expect(screen.queryAllByText(item.roman).length > 0).toBe(showRoman);
  });

  test('Phrase builder tiles follow the setting', async () => {
    await startFavoritesQuiz('Phrase builder', genderedPhrases, {
      settings: {showRoman},
    });

    expect(getControl('Add मैं')).toHaveTextContent(showRoman ? 'मैंmaiṅ' : 'मैं');
  });
});

describe('for a learner who speaks as a woman', () => {
  const startFeminineQuiz = title =>
    startFavoritesQuiz(title, genderedPhrases, {
      settings: {speakerGender: 'female'},
    });

  test('Listen & pick meaning plays the feminine clip', async () => {
    const {services} = await startFeminineQuiz('Listen & pick meaning');
    const feminineSources = genderedPhrases.map(item =>
      getBundledSource(item.femaleSpeakerVariant.audioKey),
    );

    expect(feminineSources).toContain(services.player.requests[0].source);
  });

  test('Meaning to Hindi accepts the feminine form', async () => {
    const quiz = await startFeminineQuiz('Meaning to Hindi');
    await pressControls(findQuestionItem(quiz).femaleSpeakerVariant.hindi);

    expect(screen.getByText('Correct')).toBeOnTheScreen();
  });

  test('Phrase builder accepts the feminine form that it played', async () => {
    const quiz = await startFeminineQuiz('Phrase builder');
    const {audioKey, hindi} = findQuestionItem(quiz).femaleSpeakerVariant;
    expect(quiz.services.player.requests[0].source).toBe(
      getBundledSource(audioKey),
    );

    await placeTiles(splitWords(hindi));
    await pressControls('Check');
    expect(screen.getByText('Correct')).toBeOnTheScreen();
  });
});
