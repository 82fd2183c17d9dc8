import {getCategoriesOfKind} from '../../catalog';
import Screen from '../../components/Screen';
import ScreenBody from '../../components/ScreenBody';
import CardGrid from './CardGrid';
import CategoryCard from './CategoryCard';
import ContinueCard from './ContinueCard';
import GracePeriodNotice from './GracePeriodNotice';
import HomeHeader from './HomeHeader';
import SearchButton from './SearchButton';
import Shortcuts from './Shortcuts';

const CategoryTab = ({route}) => (
  <Screen hasBottomInset={false}>
    <HomeHeader />
    <ScreenBody>
      <SearchButton />
      <GracePeriodNotice />
      <ContinueCard />
      <Shortcuts />
      <CardGrid>
        {getCategoriesOfKind(route.params.kind).map(category => (
          <CategoryCard key={category.id} category={category} />
        ))}
      </CardGrid>
    </ScreenBody>
  </Screen>
);

export default CategoryTab;
