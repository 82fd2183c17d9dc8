import {uniq} from 'es-toolkit';
import {useDeferredValue, useMemo} from 'react';
import {getCategoryItems} from '../../catalog';
import {useItemPrefetch} from '../../hooks/useMedia';

/** Downloads the media of `items`, then of their word topics, which supply picture distractors. */
export const useQuizPrefetch = items => {
  const prefetchItems = useMemo(() => {
    const topicIds = uniq(
      items.filter(item => item.kind === 'word').map(word => word.categoryId),
    );
    return [...items, ...topicIds.flatMap(getCategoryItems)];
  }, [items]);

  // Favorites can need thousands of files, so they are queued after the first paint.
  useItemPrefetch(useDeferredValue(prefetchItems, []));
};
