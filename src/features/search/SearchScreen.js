import {useState} from 'react';
import EmptyState from '../../components/EmptyState';
import ItemList from '../../components/ItemList';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import SearchField, {CATALOG_SEARCH_LABEL} from '../../components/SearchField';
import SearchSuggestions from './SearchSuggestions';
import {useSearchResults} from './useSearchResults';

const SearchScreen = ({route}) => {
  const [query, setQuery] = useState(route.params?.query ?? '');
  const results = useSearchResults(query);

  return (
    <Screen avoidsKeyboard>
      <ScreenHeader>
        <SearchField
          autoFocus
          label={CATALOG_SEARCH_LABEL}
          value={query}
          onChangeText={setQuery}
        />
      </ScreenHeader>
      {results === null ? (
        <SearchSuggestions onSelect={setQuery} />
      ) : (
        <ItemList
          items={results}
          listName="Search"
          emptyState={
            <EmptyState
              isSmall
              illustration="magnifying_glass"
              tint="blueTint"
              title="Nothing found"
              message="Try a shorter or simpler word."
              action={{
                label: 'Start again',
                variant: 'secondary',
                onPress: () => setQuery(''),
              }}
            />
          }
        />
      )}
    </Screen>
  );
};

export default SearchScreen;
