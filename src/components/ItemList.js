import {useCallback, useEffect, useRef} from 'react';
import {FlatList, Keyboard, StyleSheet, View} from 'react-native';
import {useOpenRoute} from '../hooks/useAccess';
import {spacing} from '../theme';
import ItemRow from './ItemRow';
import ItemsMediaNotice from './ItemsMediaNotice';
import {screenContentStyle} from './ScreenBody';

/**
 * A virtualized list of `items`. A row opens Item Detail, whose swipe follows
 * this list. `renderHeading(item, index)` may return an element to show above a row.
 */
const ItemList = ({
  items,
  listName,
  header,
  emptyState,
  renderHeading,
  onFavoriteRemove,
}) => {
  const openRoute = useOpenRoute();

  // The ref keeps handleItemPress stable, so a change to `items` re-renders no row.
  const itemsRef = useRef(items);
  useEffect(() => {
    itemsRef.current = items;
  }, [items]);

  const handleItemPress = useCallback(
    item => {
      Keyboard.dismiss();
      openRoute('ItemDetail', {
        itemId: item.id,
        itemIds: itemsRef.current.map(({id}) => id),
        listName,
      });
    },
    [listName, openRoute],
  );

  return (
    <FlatList
      data={items}
      renderItem={({item, index}) => (
        <>
          {renderHeading?.(item, index)}
          <ItemRow
            item={item}
            onPress={handleItemPress}
            onFavoriteRemove={onFavoriteRemove}
          />
        </>
      )}
      ItemSeparatorComponent={RowSeparator}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          <ItemsMediaNotice items={items} />
        </View>
      }
      ListEmptyComponent={emptyState}
      contentContainerStyle={[screenContentStyle, styles.content]}
      initialNumToRender={8}
      // A batch cannot be interrupted, so a small one keeps taps responsive.
      maxToRenderPerBatch={4}
      windowSize={7}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      // On Android, clipping a header that holds the focused search field closes the keyboard.
      removeClippedSubviews={false}
    />
  );
};

const RowSeparator = () => <View style={styles.separator} />;

const styles = StyleSheet.create({
  // Virtualization cannot measure a container gap, so rows use a separator.
  content: {gap: 0, paddingTop: 0},
  separator: {height: spacing.gap},
  header: {gap: spacing.gap, paddingBottom: spacing.gap},
});

export default ItemList;
