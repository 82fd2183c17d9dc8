import {useDeferredValue, useMemo, useState} from 'react';
import {getCategory, getCategoryItems} from '../../catalog';
import AutoplayButton from '../../components/AutoplayButton';
import EmptyState from '../../components/EmptyState';
import ItemList from '../../components/ItemList';
import PracticeFooter from '../../components/PracticeFooter';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import SearchField from '../../components/SearchField';
import {filterItems} from '../../domain/search';
import {useItemPrefetch} from '../../hooks/useMedia';
import CategoryTitle from './CategoryTitle';

const ItemListScreen = ({navigation, route}) => {
  const category = getCategory(route.params.categoryId);
  const items = getCategoryItems(category.id);
  const [query, setQuery] = useState('');
  // Deferring lets the field show each keystroke before the rows render.
  const deferredQuery = useDeferredValue(query);
  const matchingItems = useMemo(
    () => filterItems(items, deferredQuery),
    [items, deferredQuery],
  );
  useItemPrefetch(items);

  return (
    <Screen avoidsKeyboard>
      <ScreenHeader trailing={<AutoplayButton categoryId={category.id} />} />
      <ItemList
        items={matchingItems}
        header={
          <>
            <CategoryTitle category={category} />
            <SearchField
              label={`Search ${category.name}`}
              value={query}
              onChangeText={setQuery}
            />
          </>
        }
        emptyState={
          <EmptyState
            isSmall
            illustration="magnifying_glass"
            tint="blueTint"
            title="No matches here"
            message="It may be in another category."
            action={{
              label: 'Search everything',
              onPress: () => navigation.navigate('Search', {query}),
            }}
          />
        }
      />
      {query === '' && <PracticeFooter categoryId={category.id} />}
    </Screen>
  );
};

export default ItemListScreen;
