import {StyleSheet, View} from 'react-native';
import {useAppStore} from '../hooks/appContext';
import {spacing} from '../theme';
import Banner from './Banner';

export const WRITE_ERROR_MESSAGE =
  'Your latest changes aren’t saved yet. Free up some space, and Boliye will keep trying.';

const WriteErrorBanner = () => {
  const hasWriteError = useAppStore(state => state.hasWriteError);

  return hasWriteError ? (
    <View style={styles.container}>
      <Banner
        isCompact
        icon="warning-outline"
        tint="redTint"
        message={WRITE_ERROR_MESSAGE}
      />
    </View>
  ) : null;
};

const styles = StyleSheet.create({
  container: {paddingHorizontal: spacing.screen, paddingTop: 8},
});

export default WriteErrorBanner;
