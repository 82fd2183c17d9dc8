import {StyleSheet, View} from 'react-native';
import {useLayout} from '../hooks/useLayout';
import AppText from './AppText';
import HindiText from './HindiText';
import RomanText from './RomanText';

const LONG_TEXT_LENGTH = 28;

/** Hindi, romanization and optional English, large and centered. */
const ItemHeadline = ({form, english}) => {
  const {isShort} = useLayout();

  return (
    <View style={styles.container}>
      <HindiText
        isCentered
        size={isShort || form.hindi.length > LONG_TEXT_LENGTH ? 28 : 34}>
        {form.hindi}
      </HindiText>
      <RomanText isCentered style={styles.line}>
        {form.roman}
      </RomanText>
      {english && (
        <AppText isCentered style={styles.line}>
          {english}
        </AppText>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  container: {alignSelf: 'stretch', gap: 2},
  line: {fontSize: 19, lineHeight: 27},
});

export default ItemHeadline;
