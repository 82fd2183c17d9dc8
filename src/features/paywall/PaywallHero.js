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
import {useDimensions} from '../../theme';

const getOfferTitle = target => {
  const premiumCount = allCategories.filter(
    ({tier}) => tier === 'premium',
  ).length;
  const category = getTargetCategory(target);
  if (category?.tier === 'premium') {
    return `Unlock ${category.name} and ${premiumCount - 1}\u00A0more categories`;
  }
  return `Unlock every game and ${premiumCount}\u00A0more categories`;
};

const PaywallHero = ({target}) => {
  const {isShort} = useLayout();
  const {height} = useDimensions();
  const artworkSize = isShort ? 40 : height / 7;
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

    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    paddingVertical: 8,
  },
  title: {maxWidth: 310},
  artwork: {alignItems: 'flex-end'},
});

export default PaywallHero;
