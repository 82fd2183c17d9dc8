import {splitWords} from '../../../src/domain/words';
import {listItemUtterances, listItems, listUtterances} from '../utterances';

const getLabel = record => record.id ?? record.audioKey;

/** Reports each record whose `getValue` result equals that of an earlier one. */
const checkUnique = (records, field, getValue = record => record[field]) => {
  const firstRecordByValue = new Map();
  const errors = [];
  for (const record of records) {
    const value = getValue(record);
    const firstRecord = firstRecordByValue.get(value);
    if (firstRecord) {
      errors.push(
        `${getLabel(record)}.${field}: "${record[field]}" duplicates ${getLabel(firstRecord)}`,
      );
    } else {
      firstRecordByValue.set(value, record);
    }
  }
  return errors;
};

export const checkDuplicateIds = catalog => {
  const items = listItems(catalog);
  const words = items.filter(item => item.imageKey);
  const examples = words.flatMap(word => word.examples);
  return [
    ...checkUnique([...catalog.categories, ...items, ...examples], 'id'),
    ...checkUnique(listUtterances(catalog), 'audioKey'),
    ...checkUnique(words, 'imageKey'),
  ];
};

export const checkDuplicateText = catalog => {
  const utterances = listItems(catalog).flatMap(listItemUtterances);
  return [
    ...checkUnique(utterances, 'hindi', ({hindi}) =>
      splitWords(hindi).join(' '),
    ),
    // Quiz options come from one category, so only there must the English differ.
    ...catalog.categories.flatMap(({items}) => checkUnique(items, 'english')),
  ];
};

export const checkDuplicatePictures = (catalog, manifest) => {
  const words = listItems(catalog).filter(({imageKey}) => manifest[imageKey]);
  return checkUnique(words, 'imageKey', ({imageKey}) => manifest[imageKey].md5);
};
