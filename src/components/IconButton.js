import {StyleSheet} from 'react-native';
import Icon from './Icon';
import Spinner from './Spinner';
import Touchable from './Touchable';

const IconButton = ({
  icon,
  label,
  size = 44,
  iconSize = size / 2,
  iconColor = 'text',
  isBusy = false,
  ...touchableProps
}) => (
  <Touchable
    aria-busy={isBusy}
    aria-label={label}
    color="surface"
    hitSlop={2}
    style={[styles.button, {width: size, height: size, borderRadius: size / 2}]}
    {...touchableProps}>
    {isBusy ? (
      <Spinner />
    ) : (
      <Icon name={icon} size={iconSize} color={iconColor} />
    )}
  </Touchable>
);

const styles = StyleSheet.create({
  button: {alignItems: 'center', justifyContent: 'center'},
});

export default IconButton;
