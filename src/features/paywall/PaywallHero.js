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
  const isUnconfirmed = useAppStore(selectPremiumStatus) === 'unconfirmed';

  return (
    <HeroCard style={styles.hero}>
      {!isShort && (
        <Row gap={6} style={styles.artwork}>
          <Illustration name="shopping_bags" size={54} />
          <Illustration
            name={isUnconfirmed ? 'satellite_antenna' : 'rickshaw'}
            size={84}
          />
          <Illustration name="curry" size={54} />
        </Row>
      )}
      <AppText
        isCentered
        role="heading"
        variant={isShort ? 'bodyBold' : 'heading'}
        color="onAccent"
        style={styles.title}>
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
    maxHeight: 300,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingVertical: 12,
  },
  artwork: {alignItems: 'flex-end'},
  title: {maxWidth: 270},
});

export default PaywallHero;
