import {partition} from 'es-toolkit';
import {getCategory, getCategoryItems, getItem} from '../catalog';

/** Selects Favorites wherever a route or a QuizAttempt takes a `categoryId`. */
export const FAVORITES_ID = 'favorites';

// Phrases, then words, each newest first. Ids missing from the catalog are omitted.
const getFavoriteItems = favorites => {
  const items = Object.keys(favorites).map(getItem).filter(Boolean).reverse();
  return partition(items, item => item.kind === 'phrase').flat();
};

export const getItemSet = (categoryId, favorites) =>
  categoryId === FAVORITES_ID
    ? getFavoriteItems(favorites)
    : getCategoryItems(categoryId);

export const getItemSetName = categoryId =>
  categoryId === FAVORITES_ID ? 'Favorites' : getCategory(categoryId).name;
