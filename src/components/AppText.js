import {StyleSheet, Text} from 'react-native';
import {
  COMPACT_FONT_SCALE,
  getMaxFontScale,
  textVariants,
  useColors,
  useDimensions,
} from '../theme';

/** `color` is a theme token. `isCompact` limits font scaling where space is fixed. */
const AppText = ({
  variant = 'callout',
  color = 'text',
  lineHeightRatio = 1.4,
  allowFontScaling = true,
  isCentered,
  isCompact,
  style,
  ...textProps
}) => {
  const colors = useColors();
  const {fontScale} = useDimensions();
  const textStyle = StyleSheet.flatten([
    textVariants[variant],
    {color: colors[color]},
    isCentered && styles.centered,
    style,
  ]);
  const maxScale = isCompact
    ? COMPACT_FONT_SCALE
    : getMaxFontScale(textStyle.fontSize);
  const scale = allowFontScaling ? Math.min(fontScale, maxScale) : 1;
  const fontSize = textStyle.fontSize * scale;

  // Android scales lineHeight independently of fontSize, which can clip
  // Devanagari marks, so both are scaled here instead.
  return (
    <Text
      allowFontScaling={false}
      style={{
        ...textStyle,
        fontSize,
        lineHeight: fontSize * lineHeightRatio,
      }}
      {...textProps}
    />
  );
};

const styles = StyleSheet.create({
  centered: {textAlign: 'center'},
});

export default AppText;
