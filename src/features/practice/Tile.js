import {useLayoutEffect, useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import HindiText from '../../components/HindiText';
import RomanText from '../../components/RomanText';
import {useLayout} from '../../hooks/useLayout';
import {radii, useColors} from '../../theme';
import AnswerButton from './AnswerButton';

const MOVE_DURATION_MS = 180;

const TileContent = ({tile, style}) => {
  const {isShort} = useLayout();
  const minSize = isShort ? 44 : 58;
  const fontSize = tile.roman ? 20 : 28;

  return (
    <View
      style={[styles.content, {minWidth: minSize, minHeight: minSize}, style]}>
      <HindiText size={isShort ? fontSize * 0.8 : fontSize}>
        {tile.text}
      </HindiText>
      {tile.roman && <RomanText variant="caption">{tile.roman}</RomanText>}
    </View>
  );
};

/** Occupies the space of `tile`: a dashed answer slot, or the gap that a placed tile leaves. */
export const TilePlaceholder = ({tile, isSlot = false}) => {
  const colors = useColors();
  const colorStyle = isSlot
    ? {borderStyle: 'dashed', borderColor: colors.textSecondary, opacity: 0.4}
    : {
        backgroundColor: colors.border,
        borderColor: colors.border,
        opacity: 0.6,
      };

  return (
    <View aria-hidden style={[styles.placeholder, colorStyle]}>
      <TileContent tile={tile} style={styles.hidden} />
    </View>
  );
};

/** On mount, a tile moves from the position at which it was last tapped. */
const Tile = ({tile, tapPositions, label, onPress, ...buttonProps}) => {
  const containerRef = useRef(null);
  const offset = useSharedValue({x: 0, y: 0});
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{translateX: offset.get().x}, {translateY: offset.get().y}],
  }));

  useLayoutEffect(() => {
    containerRef.current.measureInWindow((x, y) => {
      const origin = tapPositions.get(tile.id);
      if (origin) {
        offset.set({x: origin.x - x, y: origin.y - y});
        offset.set(withTiming({x: 0, y: 0}, {duration: MOVE_DURATION_MS}));
      }
    });
  }, [offset, tapPositions, tile.id]);

  const handlePressIn = () =>
    containerRef.current.measureInWindow((x, y) =>
      tapPositions.set(tile.id, {x, y}),
    );

  return (
    <View ref={containerRef} collapsable={false}>
      <Animated.View style={offsetStyle}>
        <AnswerButton
          aria-label={label}
          onPressIn={handlePressIn}
          onPress={onPress}
          {...buttonProps}>
          <TileContent tile={tile} />
        </AnswerButton>
      </Animated.View>
    </View>
  );
};

const styles = StyleSheet.create({
  content: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 7,
  },
  // The padding compensates for the thicker bottom border of a tile.
  placeholder: {borderRadius: radii.button, borderWidth: 2, paddingBottom: 2},
  hidden: {opacity: 0},
});

export default Tile;
