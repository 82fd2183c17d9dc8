import {useNavigation} from '@react-navigation/native';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import {
  CATALOG_SEARCH_LABEL,
  searchFieldStyle,
} from '../../components/SearchField';
import Touchable from '../../components/Touchable';

const SearchButton = () => {
  const navigation = useNavigation();

  return (
    <Touchable
      aria-label={CATALOG_SEARCH_LABEL}
      color="surface"
      onPress={() => navigation.navigate('Search')}
      style={searchFieldStyle}>
      <Icon name="search" size={20} color="textSecondary" />
      <AppText isCompact color="textSecondary">
        {CATALOG_SEARCH_LABEL}
      </AppText>
    </Touchable>
  );
};

export default SearchButton;
