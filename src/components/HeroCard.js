import {LinearGradient} from 'expo-linear-gradient';
import {StyleSheet} from 'react-native';
import {radii, useColors} from '../theme';

const HeroCard = ({style, ...gradientProps}) => {
  const colors = useColors();

  return (
    <LinearGradient
      colors={[colors.heroStart, colors.heroEnd]}
      start={{x: 0, y: 0}}
      end={{x: 1, y: 1}}
      style={[styles.card, style]}
      {...gradientProps}
    />
  );
};

const styles = StyleSheet.create({
  card: {
    padding: 18,
    borderRadius: radii.sheet,
    borderBottomLeftRadius: radii.tight,
  },
});

export default HeroCard;
