import {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, {Circle} from 'react-native-svg';
import AppText from '../../components/AppText';
import Row from '../../components/Row';
import {useColors} from '../../theme';

const SIZE = 160;
const STROKE_WIDTH = 16;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE_PROPS = {
  cx: SIZE / 2,
  cy: SIZE / 2,
  r: RADIUS,
  fill: 'none',
  strokeWidth: STROKE_WIDTH,
};

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const ScoreRing = ({correct, total}) => {
  const colors = useColors();
  const fraction = useSharedValue(0);
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: CIRCUMFERENCE * (1 - fraction.get()),
  }));

  useEffect(() => {
    fraction.set(withTiming(correct / total, {duration: 700}));
  }, [correct, fraction, total]);

  return (
    <View style={styles.container}>
      <View style={styles.ring}>
        <Svg width={SIZE} height={SIZE}>
          <Circle {...CIRCLE_PROPS} stroke={colors.border} />
          {correct > 0 && (
            <AnimatedCircle
              {...CIRCLE_PROPS}
              animatedProps={arcProps}
              stroke={colors.green}
              strokeDasharray={CIRCUMFERENCE}
              strokeLinecap="round"
            />
          )}
        </Svg>
      </View>
      <Row gap={4} style={styles.score}>
        <AppText
          allowFontScaling={false}
          variant="title"
          style={styles.correctCount}>
          {correct}
        </AppText>
        <AppText
          allowFontScaling={false}
          variant="bodyBold"
          color="textSecondary">
          / {total}
        </AppText>
      </Row>
    </View>
  );
};

const styles = StyleSheet.create({
  container: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: {position: 'absolute', transform: [{rotate: '-90deg'}]},
  score: {alignItems: 'baseline'},
  correctCount: {fontSize: 46},
});

export default ScoreRing;
