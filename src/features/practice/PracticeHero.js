import {StyleSheet, View} from 'react-native';
import {getCategory} from '../../catalog';
import AppText from '../../components/AppText';
import HeroCard from '../../components/HeroCard';
import IllustrationTile from '../../components/IllustrationTile';
import {useLayout} from '../../hooks/useLayout';

const PracticeHero = ({categoryId}) => {
  const {isShort} = useLayout();

  return (
    <HeroCard style={[styles.hero, isShort && styles.shortHero]}>
      <View style={styles.text}>
        <AppText role="heading" variant="title" color="onAccent">
          Practice
        </AppText>
        <AppText color="onAccent">Ten questions, at your own pace.</AppText>
      </View>
      {!isShort && (
        <IllustrationTile
          name={getCategory(categoryId)?.iconKey ?? 'glowing_star'}
          tint="heroSurface"
          size={84}
        />
      )}
    </HeroCard>
  );
};

const styles = StyleSheet.create({
  hero: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingVertical: 32,
  },
  shortHero: {paddingVertical: 10},
  text: {flex: 1},
});

export default PracticeHero;
