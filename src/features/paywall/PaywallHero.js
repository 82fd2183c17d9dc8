import {StyleSheet} from 'react-native';
import {allCategories} from '../../catalog';
import AppText from '../../components/AppText';
import HeroCard from '../../components/HeroCard';
import Illustration from '../../components/Illustration';
import Row from '../../components/Row';
import {getTargetCategory} from '../../domain/access';
import {useAppStore} from '../../hooks/appContext';
import {useLayout} from '../../hooks/useLayout';
import {selectPremiumStatus} from '../../store/entitlementSlice';

const getOfferTitle = target => {
  const premiumCount = allCategories.filter(
    ({tier}) => tier === 'premium',
  ).length;
  const category = getTargetCategory(target);
  if (category?.tier === 'premium') {
    return `Unlock ${category.name} and ${premiumCount - 1} more categories`;
  }
  return `Unlock every game and ${premiumCount} more categories`;
};

const PaywallHero = ({target}) => {
  const {isShort} = useLayout();
  const artworkSize = isShort ? 40 : 110;
  const isUnconfirmed = useAppStore(selectPremiumStatus) === 'unconfirmed';

  return (
    <HeroCard style={styles.hero}>
      <Row gap={6} style={styles.artwork}>
        <Illustration name="shopping_bags" size={artworkSize * 0.6} />
        <Illustration
          name={isUnconfirmed ? 'satellite_antenna' : 'rickshaw'}
          size={artworkSize}
        />
        <Illustration name="curry" size={artworkSize * 0.6} />
      </Row>
      <AppText
        isCentered
        role="heading"
        variant={isShort ? 'bodyBold' : 'title'}
        color="onAccent">
        {isUnconfirmed
          ? 'Connect to confirm your purchase'
          : getOfferTitle(target)}
      </AppText>
      {isUnconfirmed && (
        <AppText isCentered color="onAccent">
          You won’t need to pay again.
        </AppText>
      )}
    </HeroCard>
  );
};

const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,

    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    paddingVertical: 8,
  },
  artwork: {alignItems: 'flex-end'},
});

export default PaywallHero;
