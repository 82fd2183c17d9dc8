import {useEffect} from 'react';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

/** Fades its children in on mount while moving them from (`offsetX`, `offsetY`). */
const SlideIn = ({offsetX = 0, offsetY = 0, style, ...viewProps}) => {
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(
      withTiming(1, {duration: 220, easing: Easing.out(Easing.cubic)}),
    );
  }, [progress]);

  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [
      {translateX: (1 - progress.get()) * offsetX},
      {translateY: (1 - progress.get()) * offsetY},
    ],
  }));

  return <Animated.View style={[style, animatedStyle]} {...viewProps} />;
};

export default SlideIn;
