import {StyleSheet, View} from 'react-native';
import {spacing} from '../theme';

const ScreenFooter = ({style, children}) => (
  <View style={[styles.footer, style]}>{children}</View>
);

const styles = StyleSheet.create({
  footer: {
    gap: 2,
    paddingHorizontal: spacing.screen,
    paddingTop: 8,
    paddingBottom: 12,
  },
});

export default ScreenFooter;
