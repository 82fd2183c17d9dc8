import {useEffect} from 'react';
import {StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useAppStore} from '../hooks/appContext';
import {useAnnouncement} from '../hooks/useAnnouncement';
import {MIN_TOUCH_SIZE, radii, spacing, useColors} from '../theme';
import AppText from './AppText';
import SlideIn from './SlideIn';
import Touchable from './Touchable';

const TOAST_DURATION_MS = 5000;

// Positions the toast below the header, so that Back stays reachable.
const HEADER_HEIGHT = 60;

const Toast = () => {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const toast = useAppStore(state => state.toast);
  const hideToast = useAppStore(state => state.hideToast);
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (toast) {
      const timer = setTimeout(hideToast, TOAST_DURATION_MS);
      return () => clearTimeout(timer);
    }
  }, [hideToast, toast]);

  if (!toast) {
    return null;
  }

  const handleAction = () => {
    hideToast();
    toast.action.onPress();
  };

  return (
    <SlideIn
      offsetY={-16}
      style={[
        styles.toast,
        !toast.action && styles.passThrough,
        {
          top: insets.top + HEADER_HEIGHT,
          backgroundColor: colors.text,
        },
      ]}>
      <AppText isCompact color="background" style={styles.message}>
        {toast.message}
      </AppText>
      {toast.action && (
        <Touchable
          aria-label={toast.action.label}
          onPress={handleAction}
          style={styles.action}>
          <AppText isCompact variant="calloutBold" color="background">
            {toast.action.label}
          </AppText>
        </Touchable>
      )}
    </SlideIn>
  );
};

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: spacing.screen,
    right: spacing.screen,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 16,
    borderRadius: radii.button,
  },
  message: {flex: 1, paddingVertical: 13},
  action: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingLeft: 16,
  },
  passThrough: {pointerEvents: 'none'},
});

export default Toast;
