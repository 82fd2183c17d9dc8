import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../theme';
import AppText from './AppText';
import IconButton from './IconButton';
import Row from './Row';

/** `children` replace the title. `isModal` shows Close instead of Back. */
const ScreenHeader = ({title, trailing, isModal = false, children}) => {
  const navigation = useNavigation();

  return (
    <Row gap={10} style={styles.header}>
      <IconButton
        icon={isModal ? 'close' : 'chevron-back'}
        label={isModal ? 'Close' : 'Back'}
        onPress={() => navigation.goBack()}
      />
      <View style={styles.center}>
        {title && (
          <AppText isCentered isCompact role="heading" variant="bodyBold">
            {title}
          </AppText>
        )}
        {children}
      </View>
      {(title ?? trailing) && <View style={styles.trailing}>{trailing}</View>}
    </Row>
  );
};

const styles = StyleSheet.create({
  header: {paddingHorizontal: spacing.screen, paddingVertical: 8},
  center: {flex: 1},
  trailing: {minWidth: 44, alignItems: 'flex-end'},
});

export default ScreenHeader;
