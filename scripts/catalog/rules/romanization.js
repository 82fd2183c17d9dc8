import {groupBy, maxBy, zip} from 'es-toolkit';
import {splitWords} from '../../../src/domain/words';
import {parseRomanWord} from '../romanization';
import {listUtterances} from '../utterances';

const splitCompounds = text =>
  splitWords(text).flatMap(word => word.split('-'));

export const checkRomanizationScheme = catalog =>
  listUtterances(catalog).flatMap(({audioKey, roman}) => {
    try {
      splitCompounds(roman).forEach(parseRomanWord);
      return [];
    } catch (error) {
      return [`${audioKey}.roman: ${error.message}`];
    }
  });

const listOccurrences = ({audioKey, hindi, roman}) => {
  const hindiWords = splitCompounds(hindi);
  const romanWords = splitCompounds(roman);
  // checkAlignment reports unequal counts. Pairing them would add false errors.
  if (hindiWords.length !== romanWords.length) {
    return [];
  }
  return zip(hindiWords, romanWords).map(([hindiWord, romanWord]) => ({
    audioKey,
    hindiWord,
    romanWord,
  }));
};

/** Reports the `occurrences` of one Hindi word that differ from its most frequent romanization. */
const checkOccurrences = occurrences => {
  const groups = Object.values(
    groupBy(occurrences, ({romanWord}) => romanWord),
  );
  const [reference] = maxBy(groups, group => group.length);
  return occurrences
    .filter(({romanWord}) => romanWord !== reference.romanWord)
    .map(
      ({audioKey, hindiWord, romanWord}) =>
        `${audioKey}.roman: ${hindiWord} is "${romanWord}" here and "${reference.romanWord}" in ${reference.audioKey}`,
    );
};

export const checkRomanizationConsistency = catalog => {
  const occurrences = listUtterances(catalog).flatMap(listOccurrences);
  return Object.values(
    groupBy(occurrences, ({hindiWord}) => hindiWord),
  ).flatMap(checkOccurrences);
};
