import AutoplayButton from '../../components/AutoplayButton';
import MessageScreen from '../../components/MessageScreen';
import PracticeFooter from '../../components/PracticeFooter';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import {FAVORITES_ID} from '../../domain/itemSets';
import {useFirstCategoryAction} from '../../hooks/useFirstCategoryAction';
import {useItemSet} from '../../hooks/useItemSet';
import FavoritesList from './FavoritesList';

const FavoritesScreen = () => {
  const items = useItemSet(FAVORITES_ID);
  const firstCategoryAction = useFirstCategoryAction();

  if (items.length === 0) {
    return (
      <MessageScreen
        header={<ScreenHeader title="Favorites" />}
        illustration="glowing_star"
        title="Your own study set"
        message="Tap the star on any item to save it here."
        action={firstCategoryAction}
      />
    );
  }

  return (
    <Screen>
      <ScreenHeader
        title="Favorites"
        trailing={<AutoplayButton categoryId={FAVORITES_ID} />}
      />
      <FavoritesList items={items} />
      <PracticeFooter categoryId={FAVORITES_ID} />
    </Screen>
  );
};

export default FavoritesScreen;
