import categoryFiles from './categoryFiles';
import categories from './data/categories.json';

const categoriesById = new Map(
  categories.map(category => [category.id, category]),
);

const itemsByCategoryId = new Map(
  categories.map(({id, kind}) => [
    id,
    categoryFiles[id].map(item => ({...item, kind})),
  ]),
);

export const allCategories = categories;

/** Every phrase and word in catalog order, each with its category's `kind`. */
export const allItems = [...itemsByCategoryId.values()].flat();

const itemsById = new Map(allItems.map(item => [item.id, item]));

export const [firstCategory] = allCategories;

export const [firstItem] = allItems;

export const getCategoriesOfKind = kind =>
  categories.filter(category => category.kind === kind);

export const getCategory = categoryId => categoriesById.get(categoryId);

export const getCategoryItems = categoryId => itemsByCategoryId.get(categoryId);

/** Returns undefined for an `itemId` that this release does not contain. */
export const getItem = itemId => itemsById.get(itemId);
