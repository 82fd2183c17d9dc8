import {StyleSheet, View} from 'react-native';
import {useAppStore} from '../hooks/appContext';
import {spacing} from '../theme';
import Banner from './Banner';

const WriteErrorBanner = () => {
  const hasWriteError = useAppStore(state => state.hasWriteError);

  return hasWriteError ? (
    <View role="alert" aria-live="polite" style={styles.container}>
      <Banner
        isCompact
        icon="warning-outline"
        tint="redTint"
        message="Your latest changes aren’t saved yet. Free up some space, and Boliye will keep trying."
      />
    </View>
  ) : null;
};

const styles = StyleSheet.create({
  container: {paddingHorizontal: spacing.screen, paddingTop: 8},
});

export default WriteErrorBanner;
