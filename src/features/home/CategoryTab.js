import Screen from '../../components/Screen';
import ScreenBody from '../../components/ScreenBody';
import CategoryGrid from './CategoryGrid';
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
      <CategoryGrid kind={route.params.kind} />
    </ScreenBody>
  </Screen>
);

export default CategoryTab;
