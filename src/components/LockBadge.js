import {StyleSheet} from 'react-native';
import Icon from './Icon';
import Surface from './Surface';

const LockBadge = ({style}) => (
  <Surface color="yellow" style={[styles.badge, style]}>
    <Icon name="lock-closed" size={14} color="onAccent" />
  </Surface>
);

const styles = StyleSheet.create({
  badge: {
    width: 28,
    height: 28,
    borderRadius: 14,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

export default LockBadge;
