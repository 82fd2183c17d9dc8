import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import IllustrationTile from '../../components/IllustrationTile';
import RadioCard from '../../components/RadioCard';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {spacing} from '../../theme';

const PLACEHOLDERS = {
  loading: {
    illustration: 'hourglass',
    title: 'Loading plans',
    message: 'Prices come from your app store.',
  },
  unavailable: {
    illustration: 'satellite_antenna',
    title: 'Can’t reach the store',
    message: 'Check your connection and try again.',
  },
  empty: {
    illustration: 'store',
    title: 'No plans right now',
    message: 'The store isn’t offering Premium. Try again later.',
  },
};

const PlanList = ({status, plans, selectedIndex, onSelect}) => {
  const placeholder = PLACEHOLDERS[status];
  useAnnouncement(placeholder?.title);

  if (placeholder) {
    return (
      <Card style={styles.placeholder}>
        <IllustrationTile
          name={placeholder.illustration}
          tint="yellowTint"
          size={64}
        />
        <View style={styles.placeholderText}>
          <AppText variant="bodyBold">{placeholder.title}</AppText>
          <AppText color="textSecondary">{placeholder.message}</AppText>
        </View>
      </Card>
    );
  }

  return (
    <View role="radiogroup" aria-label="Plans" style={styles.plans}>
      {plans.map((plan, index) => (
        <RadioCard
          key={plan.productId}
          title={plan.title}
          description={`Billed every ${plan.period}`}
          value={plan.price}
          isSelected={index === selectedIndex}
          onPress={() => onSelect(index)}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  // The height of two plans, so the layout does not shift when they load.
  placeholder: {
    minHeight: 150,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
  },
  placeholderText: {flex: 1},
  plans: {gap: spacing.gap},
});

export default PlanList;
