import {StyleSheet} from 'react-native';
import {useLayout} from '../../hooks/useLayout';
import {useColors} from '../../theme';
import AppText from '../AppText';
import Icon from '../Icon';
import Spinner from '../Spinner';
import Surface from '../Surface';
import Touchable from '../Touchable';

const VARIANTS = {
  primary: {background: 'primary', foreground: 'onPrimary', outline: 'blue'},
  secondary: {background: 'blueTint', foreground: 'primary', outline: 'blue'},
  record: {background: 'record', foreground: 'onRecord', outline: 'redTint'},
};

/** A round button above its `label`, showing either an `icon` or a short `text`. */
const AudioControl = ({
  label,
  icon,
  text,
  variant,
  isActive,
  isBusy = false,
  disabled = false,
  onPress,
}) => {
  const colors = useColors();
  const size = useLayout().isShort ? 48 : 56;
  const {background, foreground, outline} = VARIANTS[variant];
  const symbol = icon ? (
    <Icon name={icon} size={26} color={foreground} />
  ) : (
    <AppText allowFontScaling={false} variant="calloutBold" color={foreground}>
      {text}
    </AppText>
  );

  return (
    <Touchable
      aria-busy={isBusy}
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={styles.control}>
      <Surface
        color={background}
        style={[
          styles.circle,
          {width: size, height: size},
          isActive && {boxShadow: `0 0 0 4px ${colors[outline]}`},
          disabled && styles.disabled,
        ]}>
        {isBusy ? <Spinner color={foreground} /> : symbol}
      </Surface>
      <AppText
        isCentered
        isCompact
        variant="captionBold"
        color={disabled ? 'textSecondary' : 'text'}>
        {label}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  control: {flex: 1, alignItems: 'center', gap: 4},
  circle: {borderRadius: 28, alignItems: 'center', justifyContent: 'center'},
  disabled: {opacity: 0.4},
});

export default AudioControl;
