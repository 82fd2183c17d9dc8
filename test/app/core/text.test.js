import {screen} from '@testing-library/react-native';
import {StyleSheet} from 'react-native';
import {fontFamilies} from '../../../src/theme';
import {launchApp, pressControls} from '../../appDriver';

const DEVANAGARI = /[\u0900-\u097f]/;
const LATIN = /[a-z]/i;

const getStyle = element => StyleSheet.flatten(element.props.style) ?? {};

const findHostParent = ({parent}) =>
  typeof parent.type === 'string' ? parent : findHostParent(parent);

// Each rule applies to every Text whose content matches `pattern`.
const RULES = [
  {
    name: 'Hindi uses the Devanagari font',
    pattern: DEVANAGARI,
    isSatisfied: text => getStyle(text).fontFamily === fontFamilies.hindi,
  },
  {
    name: 'Hindi has a line height of 1.6',
    pattern: DEVANAGARI,
    isSatisfied: text =>
      getStyle(text).lineHeight === getStyle(text).fontSize * 1.6,
  },
  {
    name: 'Hindi has no letterSpacing',
    pattern: DEVANAGARI,
    isSatisfied: text => !getStyle(text).letterSpacing,
  },
  {
    name: 'Hindi is not nested in another Text',
    pattern: DEVANAGARI,
    isSatisfied: text => findHostParent(text).type !== 'Text',
  },
  {
    name: 'Hindi is not in a container of fixed height',
    pattern: DEVANAGARI,
    isSatisfied: text => !getStyle(findHostParent(text)).height,
  },
  {
    name: 'romanization and English use Nunito',
    pattern: LATIN,
    isSatisfied: text => getStyle(text).fontFamily?.startsWith('Nunito'),
  },
  {
    name: 'the font family alone selects the weight',
    pattern: /./,
    isSatisfied: text => (getStyle(text).fontWeight ?? 'normal') === 'normal',
  },
];

const listViolations = () =>
  RULES.flatMap(({name, pattern, isSatisfied}) =>
    screen
      .getAllByText(pattern, {includeHiddenElements: true})
      .filter(text => !isSatisfied(text))
      .map(text => `${name}: ${text.props.children}`),
  );

test('onboarding follows the text rules of phones', async () => {
  await launchApp({settings: {onboarded: false}});

  expect(listViolations()).toEqual([]);
});

// The screens below the last one stay mounted, so they are checked too.
test.each([
  ['the phrase screens', ['Greetings', 'How are you?', 'Show full screen']],
  ['the word screens', ['Vocabulary', 'Family', 'Mother']],
  ['quiz options', ['Greetings', 'Practice', 'Meaning to Hindi']],
  ['builder tiles', ['Vocabulary', 'Family', 'Practice', 'Word builder']],
  ['the Sounds cards', ['Sounds']],
])('%s follow the text rules of phones', async (_, labels) => {
  await launchApp({isPremium: true});
  await pressControls(...labels);

  expect(listViolations()).toEqual([]);
});
