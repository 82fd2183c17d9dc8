import {StyleSheet} from 'react-native';
import {useLayout} from '../hooks/useLayout';
import {radii} from '../theme';
import AppText from './AppText';
import Button from './Button';
import Icon from './Icon';
import Surface from './Surface';

/** `action` is an optional `{label, onPress}`. */
const Banner = ({
  icon,
  iconColor,
  message,
  action,
  isCompact,
  tint = 'yellowTint',
}) => {
  const {isNarrow} = useLayout();

  return (
    <Surface color={tint} style={styles.banner}>
      {!isNarrow && <Icon name={icon} size={24} color={iconColor} />}
      <AppText isCompact={isCompact} style={styles.message}>
        {message}
      </AppText>
      {action && <Button variant="text" {...action} />}
    </Surface>
  );
};

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    borderRadius: radii.card,
  },
  message: {flex: 1, paddingVertical: 12},
});

export default Banner;
