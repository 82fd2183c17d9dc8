import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import IllustrationTile from '../../components/IllustrationTile';
import LockBadge from '../../components/LockBadge';
import ProgressBar from '../../components/ProgressBar';
import {useIsLocked, useOpenRoute} from '../../hooks/useAccess';
import {useCategorySummary} from '../../hooks/useCategorySummary';
import {getTint} from '../../theme';

const CategoryCard = ({category}) => {
  const openRoute = useOpenRoute();
  const params = {categoryId: category.id};
  const isLocked = useIsLocked(params);
  const {summary, learnedFraction} = useCategorySummary(category);

  return (
    <Card
      aria-label={`${category.name}, ${summary}${isLocked ? ', locked' : ''}`}
      onPress={() => openRoute('ItemList', params)}
      style={styles.card}>
      <IllustrationTile
        name={category.iconKey}
        tint={getTint(category.order)}
      />
      <View style={styles.text}>
        <AppText variant="bodyBold">{category.name}</AppText>
        <AppText variant="caption" color="textSecondary">
          {summary}
        </AppText>
      </View>
      {isLocked ? (
        <LockBadge style={styles.lock} />
      ) : (
        <ProgressBar fraction={learnedFraction} color="green" />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {flexGrow: 1, gap: 7},
  text: {flexGrow: 1},
  lock: {position: 'absolute', top: 12, right: 12},
});

export default CategoryCard;
