import {ITEM_SCHEMA_BY_KIND, categorySchema, soundsSchema} from '../schemas';
import {checkValue} from './checkValue';

const checkSchema = (label, schema, record) => {
  const {error} = schema.safeParse(record, {
    error: issue => (issue.input === undefined ? 'is missing' : undefined),
  });
  return (error?.issues ?? []).map(
    issue => `${[label, ...issue.path].join('.')}: ${issue.message}`,
  );
};

const checkCategoryFields = category => {
  const errors = checkSchema(category.id, categorySchema, category);
  if (errors.length > 0) {
    return errors;
  }
  return category.items.flatMap((item, index) =>
    checkSchema(
      item.id ?? `${category.id}[${index}]`,
      ITEM_SCHEMA_BY_KIND[category.kind],
      item,
    ),
  );
};

export const checkFields = ({categories, sounds}) => [
  ...categories.flatMap(checkCategoryFields),
  ...checkSchema('sounds', soundsSchema, sounds),
];

/** Checks the fields that repeat an item's position: its parent id and its order. */
export const checkReferences = ({categories}) =>
  categories.flatMap(category =>
    category.items.flatMap((item, index) => [
      ...checkValue(`${item.id}.categoryId`, item.categoryId, category.id),
      ...checkValue(`${item.id}.order`, item.order, index + 1),
      ...(item.examples ?? []).flatMap(example =>
        checkValue(`${example.id}.wordId`, example.wordId, item.id),
      ),
    ]),
  );
