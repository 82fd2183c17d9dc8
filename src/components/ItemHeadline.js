import {StyleSheet, View} from 'react-native';
import {useLayout} from '../hooks/useLayout';
import {textVariants} from '../theme';
import AppText from './AppText';
import HindiText from './HindiText';
import RomanText from './RomanText';

const LONG_TEXT_LENGTH = 28;

/** Hindi, romanization and optional English, large and centered. */
const ItemHeadline = ({form, english}) => {
  const {isShort} = useLayout();
  const sizes = isShort ? {regular: 28, long: 23} : {regular: 34, long: 28};
  const lineStyle = isShort ? textVariants.body : styles.largeLine;

  return (
    <View style={styles.container}>
      <HindiText
        isCentered
        size={
          form.hindi.length > LONG_TEXT_LENGTH ? sizes.long : sizes.regular
        }>
        {form.hindi}
      </HindiText>
      <RomanText isCentered style={lineStyle}>
        {form.roman}
      </RomanText>
      {english && (
        <AppText isCentered style={lineStyle}>
          {english}
        </AppText>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  container: {alignSelf: 'stretch', gap: 2},
  largeLine: {fontSize: 19},
});

export default ItemHeadline;
