import {StyleSheet, View} from 'react-native';
import AppText from './AppText';
import HindiText from './HindiText';
import RomanText from './RomanText';

/** Hindi, romanization and English, as a row shows them. `color` overrides the last two. */
const ItemText = ({form, english, color}) => (
  <View style={styles.container}>
    <HindiText>{form.hindi}</HindiText>
    <RomanText color={color ?? 'primary'}>{form.roman}</RomanText>
    <AppText color={color ?? 'textSecondary'}>{english}</AppText>
  </View>
);

const styles = StyleSheet.create({
  container: {flex: 1},
});

export default ItemText;
