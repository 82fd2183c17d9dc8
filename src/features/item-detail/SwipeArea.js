import {StyleSheet} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import SlideIn from '../../components/SlideIn';

const BACK_GESTURE_WIDTH = 28;
const SWIPE_DISTANCE = 80;
const VELOCITY_PROJECTION_SECONDS = 0.15;
const OVERSCROLL_FACTOR = 0.2;

/** `direction` is 1 or -1 when its children replace the previous or next item, else 0. */
const SwipeArea = ({direction, onPrevious, onNext, children}) => {
  const offsetX = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({
    transform: [{translateX: offsetX.get()}],
  }));

  const panGesture = Gesture.Pan()
    .withTestId('item-swipe')
    .enabled(Boolean(onPrevious ?? onNext))
    .hitSlop({left: -BACK_GESTURE_WIDTH})
    .activeOffsetX([-16, 16])
    .failOffsetY([-16, 16])
    .onUpdate(({translationX}) => {
      const onSwipe = translationX < 0 ? onNext : onPrevious;
      offsetX.set(onSwipe ? translationX : translationX * OVERSCROLL_FACTOR);
    })
    .onEnd(({translationX, velocityX}, isCompleted) => {
      const onSwipe = translationX < 0 ? onNext : onPrevious;
      // Measured along the drag, so a flick in the opposite direction cancels it.
      const distance =
        (translationX + velocityX * VELOCITY_PROJECTION_SECONDS) *
        Math.sign(translationX);
      if (isCompleted && onSwipe && distance > SWIPE_DISTANCE) {
        scheduleOnRN(onSwipe);
      } else {
        offsetX.set(withSpring(0));
      }
    });

  return (
    <SlideIn offsetX={direction * 120} style={styles.fill}>
      <GestureDetector gesture={panGesture} touchAction="pan-y">
        <Animated.View style={[styles.fill, dragStyle]}>
          {children}
        </Animated.View>
      </GestureDetector>
    </SlideIn>
  );
};

const styles = StyleSheet.create({
  fill: {flex: 1},
});

export default SwipeArea;
