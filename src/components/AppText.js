import {StyleSheet, Text} from 'react-native';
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
  isCentered,
  isCompact,
  style,
  ...textProps
}) => {
  const colors = useColors();
  const textStyle = StyleSheet.flatten([
    textVariants[variant],
    {color: colors[color]},
    isCentered && styles.centered,
    style,
  ]);

  return (
    <Text
      maxFontSizeMultiplier={
        isCompact ? COMPACT_FONT_SCALE : getMaxFontScale(textStyle.fontSize)
      }
      style={textStyle}
      {...textProps}
    />
  );
};

const styles = StyleSheet.create({
  centered: {textAlign: 'center'},
});

export default AppText;
