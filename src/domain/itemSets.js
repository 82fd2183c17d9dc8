import {getCategory, getCategoryItems, getItem} from '../catalog';

/** Selects Favorites wherever a route or a QuizAttempt takes a `categoryId`. */
export const FAVORITES_ID = 'favorites';

/** Returns favorite items, newest first. Ids missing from the catalog are omitted. */
export const getFavoriteItems = favorites =>
  Object.keys(favorites).map(getItem).filter(Boolean).reverse();

export const getItemSet = (categoryId, favorites) =>
  categoryId === FAVORITES_ID
    ? getFavoriteItems(favorites)
    : getCategoryItems(categoryId);

export const getItemSetName = categoryId =>
  categoryId === FAVORITES_ID ? 'Favorites' : getCategory(categoryId).name;
