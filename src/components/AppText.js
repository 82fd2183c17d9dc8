import {StyleSheet, Text, useWindowDimensions} from 'react-native';
import {
  COMPACT_FONT_SCALE,
  getMaxFontScale,
  textVariants,
  useColors,
} from '../theme';

/** `color` is a theme token. `isCompact` limits font scaling where space is fixed. */
const AppText = ({
  variant = 'callout',
  color = 'text',
  allowFontScaling = true,
  isCentered,
  isCompact,
  style,
  ...textProps
}) => {
  const colors = useColors();
  const {fontScale} = useWindowDimensions();
  const {fontSize, lineHeight, ...textStyle} = StyleSheet.flatten([
    textVariants[variant],
    {color: colors[color]},
    isCentered && styles.centered,
    style,
  ]);
  const maxScale = isCompact ? COMPACT_FONT_SCALE : getMaxFontScale(fontSize);
  const scale = allowFontScaling ? Math.min(fontScale, maxScale) : 1;

  // Android scales lineHeight independently of fontSize, which can clip
  // Devanagari marks, so both are scaled here instead.
  return (
    <Text
      allowFontScaling={false}
      style={{
        ...textStyle,
        fontSize: fontSize * scale,
        lineHeight: lineHeight * scale,
      }}
      {...textProps}
    />
  );
};

const styles = StyleSheet.create({
  centered: {textAlign: 'center'},
});

export default AppText;
