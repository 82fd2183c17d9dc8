import {StyleSheet} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {useColors} from '../theme';
import Surface from './Surface';

/** Without a `label`, the bar is decorative and hidden from screen readers. */
const ProgressBar = ({fraction, label, color = 'blue'}) => {
  const colors = useColors();
  const fillStyle = useAnimatedStyle(() => ({
    width: withTiming(`${fraction * 100}%`),
  }));

  return (
    <Surface
      accessible
      role="progressbar"
      aria-hidden={!label}
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
      color="border"
      style={styles.bar}>
      <Animated.View
        style={[styles.bar, {backgroundColor: colors[color]}, fillStyle]}
      />
    </Surface>
  );
};

const styles = StyleSheet.create({
  bar: {height: 8, borderRadius: 4, overflow: 'hidden'},
});

export default ProgressBar;
