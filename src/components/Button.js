import {StyleSheet} from 'react-native';
import {MIN_TOUCH_SIZE, radii} from '../theme';
import AppText from './AppText';
import Icon from './Icon';
import Spinner from './Spinner';
import Touchable from './Touchable';

const VARIANTS = {
  primary: {background: 'primary', foreground: 'onPrimary'},
  secondary: {background: 'blueTint', foreground: 'primary'},
  success: {background: 'success', foreground: 'onPrimary'},
  danger: {background: 'danger', foreground: 'onPrimary'},
  accent: {background: 'yellow', foreground: 'onAccent'},
  text: {background: 'transparent', foreground: 'primary'},
};

const getDisabledColors = variant => ({
  background: variant === 'text' ? 'transparent' : 'border',
  foreground: 'textSecondary',
});

const Button = ({
  label,
  icon,
  variant = 'primary',
  disabled = false,
  isBusy = false,
  style,
  ...touchableProps
}) => {
  const {background, foreground} = disabled
    ? getDisabledColors(variant)
    : VARIANTS[variant];
  const isText = variant === 'text';

  return (
    <Touchable
      aria-busy={isBusy}
      aria-label={label}
      color={background}
      disabled={disabled || isBusy}
      style={[styles.button, isText && styles.textButton, style]}
      {...touchableProps}>
      {isBusy && <Spinner color={foreground} />}
      {icon && <Icon name={icon} size={20} color={foreground} />}
      <AppText
        isCentered
        isCompact
        variant={isText ? 'calloutBold' : 'bodyBold'}
        color={foreground}
        style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: radii.button,
  },
  textButton: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    gap: 4,
    paddingHorizontal: 4,
  },
  label: {flexShrink: 1},
});

export default Button;
