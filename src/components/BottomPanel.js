import {StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {radii, spacing, useColors} from '../theme';
import Surface from './Surface';

/** A rounded surface that extends under the bottom safe-area inset. */
const BottomPanel = ({style, ...surfaceProps}) => {
  const colors = useColors();
  const insets = useSafeAreaInsets();

  return (
    <Surface
      style={[
        styles.panel,
        {
          paddingBottom: insets.bottom + 10,
          boxShadow: `0 -4px 16px ${colors.shadow}`,
        },
        style,
      ]}
      {...surfaceProps}
    />
  );
};

const styles = StyleSheet.create({
  panel: {
    gap: 12,
    padding: spacing.screen,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
});

export default BottomPanel;
