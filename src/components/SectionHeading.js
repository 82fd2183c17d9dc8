import {StyleSheet} from 'react-native';
import AppText from './AppText';

const SectionHeading = ({style, children}) => (
  <AppText
    role="heading"
    variant="calloutBold"
    color="textSecondary"
    style={[styles.heading, style]}>
    {children}
  </AppText>
);

const styles = StyleSheet.create({
  heading: {marginTop: 4, marginHorizontal: 4},
});

export default SectionHeading;
