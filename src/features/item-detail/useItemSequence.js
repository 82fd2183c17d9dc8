import {useNavigation} from '@react-navigation/native';
import {useEffect, useMemo} from 'react';
import {getCategory, getCategoryItems, getItem} from '../../catalog';
import {useAppStore, useControllers} from '../../hooks/appContext';
import {useAccessibleItems} from '../../hooks/useAccess';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useItemPrefetch} from '../../hooks/useMedia';

/**
 * Tracks the open item within `itemIds`, or within its category by default.
 * `onPrevious` and `onNext` are null at the ends and during a recording.
 */
export const useItemSequence = ({itemId, itemIds, listName, direction = 0}) => {
  const navigation = useNavigation();
  const {stopAudio} = useControllers();
  const isRecording = useAppStore(state => state.isRecording);
  const updateSettings = useAppStore(state => state.updateSettings);
  const item = getItem(itemId);
  const categoryItems = getCategoryItems(item.categoryId);
  const items = useAccessibleItems(itemIds?.map(getItem) ?? categoryItems);
  const index = items.indexOf(item);

  useItemPrefetch(
    useMemo(() => [item, ...categoryItems], [categoryItems, item]),
  );
  useAnnouncement(direction !== 0 && item.english);

  useEffect(() => {
    updateSettings({lastItemKind: item.kind, lastItemId: item.id});
  }, [item, updateSettings]);

  const openAdjacentItem = offset => {
    stopAudio();
    navigation.setParams({itemId: items[index + offset].id, direction: offset});
  };

  const createMoveHandler = offset =>
    items[index + offset] && !isRecording
      ? () => openAdjacentItem(offset)
      : null;

  return {
    item,
    direction,
    title: `${listName ?? getCategory(item.categoryId).name} · ${index + 1}\u00A0of\u00A0${items.length}`,
    onPrevious: createMoveHandler(-1),
    onNext: createMoveHandler(1),
  };
};
