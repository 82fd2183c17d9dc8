import {StyleSheet, Text} from 'react-native';
import {
  COMPACT_FONT_SCALE,
  MAX_FONT_SCALE,
  textVariants,
  useColors,
} from '../theme';

const HEADING_VARIANTS = ['title', 'heading'];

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
  const isScaleLimited = isCompact || HEADING_VARIANTS.includes(variant);

  return (
    <Text
      maxFontSizeMultiplier={
        isScaleLimited ? COMPACT_FONT_SCALE : MAX_FONT_SCALE
      }
      style={[
        textVariants[variant],
        {color: colors[color]},
        isCentered && styles.centered,
        style,
      ]}
      {...textProps}
    />
  );
};

const styles = StyleSheet.create({
  centered: {textAlign: 'center'},
});

export default AppText;
