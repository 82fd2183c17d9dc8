import {ScrollView, StyleSheet} from 'react-native';
import {spacing} from '../theme';

/** The scrolling area between a screen's header and footer. */
const ScreenBody = ({style, ...scrollViewProps}) => (
  <ScrollView
    contentContainerStyle={[styles.content, style]}
    keyboardShouldPersistTaps="handled"
    tabIndex={0}
    {...scrollViewProps}
  />
);

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.gap,
    paddingHorizontal: spacing.screen,
    paddingTop: 4,
    paddingBottom: 12,
  },
});

export const screenContentStyle = styles.content;

export default ScreenBody;
