import {useEffect} from 'react';
import {StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useAppStore} from '../hooks/appContext';
import {useAnnouncement} from '../hooks/useAnnouncement';
import {radii, spacing, useColors} from '../theme';
import Banner from './Banner';
import SlideIn from './SlideIn';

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
          boxShadow: `0 6px 24px -6px ${colors.scrim}`,
        },
      ]}>
      <Banner
        icon="information-circle"
        iconColor="primary"
        tint="blueTint"
        message={toast.message}
        action={
          toast.action && {label: toast.action.label, onPress: handleAction}
        }
      />
    </SlideIn>
  );
};

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: spacing.screen,
    right: spacing.screen,
    borderRadius: radii.card,
  },
  passThrough: {pointerEvents: 'none'},
});

export default Toast;
