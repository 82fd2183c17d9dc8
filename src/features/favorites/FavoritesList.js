import {countBy} from 'es-toolkit';
import {useCallback} from 'react';
import {StyleSheet} from 'react-native';
import ItemList from '../../components/ItemList';
import SectionHeading from '../../components/SectionHeading';
import {canAccess} from '../../domain/access';
import {useGetState} from '../../hooks/appContext';
import {selectIsPremium} from '../../store/entitlementSlice';

const GROUP_NAMES = {phrase: 'Phrases', word: 'Words'};

const FavoritesList = ({items}) => {
  const getState = useGetState();
  const countsByKind = countBy(items, item => item.kind);

  // The row disappears, so an accidental removal needs an Undo.
  const handleFavoriteRemove = useCallback(
    item => {
      const state = getState();
      const undoAction = {
        label: 'Undo',
        onPress: () => state.addFavorites([item]),
      };
      state.showToast(
        'Removed from Favorites.',
        canAccess(item, selectIsPremium(state)) ? undoAction : undefined,
      );
    },
    [getState],
  );

  const renderHeading = ({kind}, index) =>
    kind !== items[index - 1]?.kind && (
      <SectionHeading style={styles.heading}>
        {GROUP_NAMES[kind]} · {countsByKind[kind]}
      </SectionHeading>
    );

  return (
    <ItemList
      items={items}
      listName="Favorites"
      renderHeading={renderHeading}
      onFavoriteRemove={handleFavoriteRemove}
    />
  );
};

const styles = StyleSheet.create({
  heading: {marginBottom: 8},
});

export default FavoritesList;
