import {useNavigation} from '@react-navigation/native';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import {searchFieldStyle} from '../../components/SearchField';
import Touchable from '../../components/Touchable';

const LABEL = 'Search English or Hindi';

const SearchButton = () => {
  const navigation = useNavigation();

  return (
    <Touchable
      aria-label={LABEL}
      color="surface"
      onPress={() => navigation.navigate('Search')}
      style={searchFieldStyle}>
      <Icon name="search" size={20} color="textSecondary" />
      <AppText isCompact color="textSecondary">
        {LABEL}
      </AppText>
    </Touchable>
  );
};

export default SearchButton;
