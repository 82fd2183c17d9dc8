import {StyleSheet} from 'react-native';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import Surface from '../../components/Surface';
import Touchable from '../../components/Touchable';

/** With `onPress`, the chip is a button that switches to the item's other form. */
const Chip = ({label, color, onPress}) => {
  const text = (
    <AppText isCompact variant="captionBold">
      {label}
    </AppText>
  );

  return onPress ? (
    <Touchable
      aria-label={`${label}. Switch form`}
      color={color}
      hitSlop={8}
      onPress={onPress}
      style={styles.chip}>
      {text}
      <Icon name="swap-horizontal" size={16} />
    </Touchable>
  ) : (
    <Surface color={color} style={styles.chip}>
      {text}
    </Surface>
  );
};

const styles = StyleSheet.create({
  chip: {
    minHeight: 32,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 12,
    borderRadius: 16,
  },
});

export default Chip;
