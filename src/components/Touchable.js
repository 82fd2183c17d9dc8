import {Pressable} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {useColors} from '../theme';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

/** The base of every control. `color` is the theme token of its background. */
const Touchable = ({
  color = 'transparent',
  role = 'button',
  style,
  onPressIn,
  ...pressableProps
}) => {
  const colors = useColors();
  const pressProgress = useSharedValue(0);
  const pressStyle = useAnimatedStyle(() => ({
    opacity: 1 - pressProgress.get() * 0.15,
    transform: [{scale: 1 - pressProgress.get() * 0.03}],
  }));

  const handlePressIn = () => {
    pressProgress.set(withTiming(1, {duration: 60}));
    onPressIn?.();
  };

  return (
    <AnimatedPressable
      role={role}
      onPressIn={handlePressIn}
      onPressOut={() => pressProgress.set(withTiming(0, {duration: 160}))}
      style={[{backgroundColor: colors[color]}, style, pressStyle]}
      {...pressableProps}
    />
  );
};

export default Touchable;
