import {useMemo} from 'react';
import {getItemSet} from '../domain/itemSets';
import {useAppStore} from './appContext';

/** Returns the items of a category, or of Favorites, including locked ones. */
export const useItemSet = categoryId => {
  const favorites = useAppStore(state => state.favorites);
  return useMemo(
    () => getItemSet(categoryId, favorites),
    [categoryId, favorites],
  );
};
