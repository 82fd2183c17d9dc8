import {once} from 'es-toolkit';
import {useDeferredValue, useEffect, useMemo} from 'react';
import {allItems} from '../../catalog';
import {createSearchIndex, indexItem, searchItems} from '../../domain/search';

const INDEX_BATCH_SIZE = 50;

const getSearchIndex = once(() => createSearchIndex([]));

/** Indexes up to `itemCount` more items of the catalog, and returns the index. */
const extendSearchIndex = itemCount => {
  const searchIndex = getSearchIndex();
  const startIndex = searchIndex.items.length;
  allItems
    .slice(startIndex, startIndex + itemCount)
    .forEach(item => indexItem(searchIndex, item));
  return searchIndex;
};

/** Returns the items that match `query`, or null while it is blank. */
export const useSearchResults = query => {
  // Deferring lets the field show each keystroke before the rows render.
  const deferredQuery = useDeferredValue(query.trim());

  // Builds the index in batches, so that a tap or keystroke can run between two.
  useEffect(() => {
    const timer = setInterval(() => {
      const {items} = extendSearchIndex(INDEX_BATCH_SIZE);
      if (items.length === allItems.length) {
        clearInterval(timer);
      }
    }, 1);
    return () => clearInterval(timer);
  }, []);

  return useMemo(
    () =>
      deferredQuery === ''
        ? null
        : searchItems(extendSearchIndex(allItems.length), deferredQuery),
    [deferredQuery],
  );
};
