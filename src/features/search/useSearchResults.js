import {once} from 'es-toolkit';
import {useDeferredValue, useEffect, useMemo} from 'react';
import {allItems} from '../../catalog';
import {createSearchIndex, searchItems} from '../../domain/search';

const getSearchIndex = once(() => createSearchIndex(allItems));

/** Returns the items that match `query`, or null while it is blank. */
export const useSearchResults = query => {
  // Deferring lets the field show each keystroke before the rows render.
  const deferredQuery = useDeferredValue(query.trim());

  // Builds the index while the native screen transition and the keyboard animate.
  useEffect(() => {
    const timer = setTimeout(getSearchIndex, 50);
    return () => clearTimeout(timer);
  }, []);

  return useMemo(
    () =>
      deferredQuery === ''
        ? null
        : searchItems(getSearchIndex(), deferredQuery),
    [deferredQuery],
  );
};
