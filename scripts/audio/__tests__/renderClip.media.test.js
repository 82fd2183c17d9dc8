import fs from 'node:fs';
import path from 'node:path';
import {setUpTemporaryProject} from '../../catalog/__tests__/fixtures';
import {loadCatalog} from '../../catalog/loadCatalog';
import {convertToPhonemes} from '../phonemes';
import {renderSynthesizedClip} from '../renderClip';
import {measureLevels} from './measureLevels';

const project = setUpTemporaryProject();
const {sounds} = loadCatalog(path.resolve(__dirname, '../../..'));
const PHRASE = {hindi: 'आप कैसे हैं?', roman: 'āp kaise haiṅ?'};

const renderUtterance = utterance =>
  renderSynthesizedClip(convertToPhonemes(utterance));

const measureUtterance = async utterance => {
  const filePath = path.join(project.rootDirectory, 'clip.mp3');
  fs.writeFileSync(filePath, (await renderUtterance(utterance)).content);
  return measureLevels(filePath);
};

test.each(sounds.contrasts.flatMap(({pairs}) => pairs))(
  '$first.hindi and $second.hindi produce different audio',
  async ({first, second}) => {
    const firstClip = await renderUtterance(first);
    const secondClip = await renderUtterance(second);

    expect(firstClip.content.equals(secondClip.content)).toBe(false);
  },
);

test('the same text produces the same bytes', async () => {
  expect(await renderUtterance(PHRASE)).toEqual(await renderUtterance(PHRASE));
});

describe.each([
  PHRASE,
  {hindi: 'छत', roman: 'chhat'},
  {hindi: 'माँ', roman: 'māṅ'},
])('the clip of $hindi', utterance => {
  test('is about -19 dB RMS', async () => {
    const {rmsDb} = await measureUtterance(utterance);

    expect(Math.abs(rmsDb + 19)).toBeLessThan(1.5);
  });

  test('peaks under -2 dB', async () => {
    const {peakDb} = await measureUtterance(utterance);

    expect(peakDb).toBeLessThan(-2);
  });
});
