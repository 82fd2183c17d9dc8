import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Illustration from '../../components/Illustration';
import {useReviewQueue} from '../../hooks/useReviewQueue';
import CardGrid from './CardGrid';

const Shortcut = ({routeName, illustration, description}) => {
  const navigation = useNavigation();

  return (
    <Card
      aria-label={`${routeName}, ${description}`}
      onPress={() => navigation.navigate(routeName)}
      style={styles.card}>
      <Illustration name={illustration} size={32} />
      <View style={styles.text}>
        <AppText variant="calloutBold">{routeName}</AppText>
        <AppText variant="caption" color="textSecondary">
          {description}
        </AppText>
      </View>
    </Card>
  );
};

const Shortcuts = () => {
  const readyCount = useReviewQueue().length;

  return (
    <CardGrid>
      <Shortcut
        routeName="Review"
        illustration="seedling"
        description={
          readyCount > 0 ? `${readyCount} ready today` : 'Nothing due'
        }
      />
      <Shortcut
        routeName="Sounds"
        illustration="ear"
        description="Hear each letter"
      />
    </CardGrid>
  );
};

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    padding: 11,
  },
  text: {flex: 1},
});

export default Shortcuts;
