import {StyleSheet} from 'react-native';
import {radii} from '../theme';
import AppText from './AppText';
import Surface from './Surface';
import Touchable from './Touchable';

/** `options` is an array of `{value, label}`. */
const SegmentedControl = ({
  label,
  options,
  value,
  onChange,
  color = 'surfaceVariant',
}) => (
  <Surface
    role="radiogroup"
    aria-label={label}
    color={color}
    style={styles.track}>
    {options.map(option => {
      const isSelected = option.value === value;
      return (
        <Touchable
          key={option.label}
          role="radio"
          aria-checked={isSelected}
          aria-label={option.label}
          color={isSelected ? 'primary' : 'transparent'}
          hitSlop={{top: 5, bottom: 5}}
          onPress={() => onChange(option.value)}
          style={styles.segment}>
          <AppText
            isCentered
            isCompact
            variant="captionBold"
            color={isSelected ? 'onPrimary' : 'textSecondary'}>
            {option.label}
          </AppText>
        </Touchable>
      );
    })}
  </Surface>
);

const styles = StyleSheet.create({
  track: {flexDirection: 'row', padding: 3, borderRadius: radii.button},
  segment: {
    flexGrow: 1,
    minWidth: 48,
    minHeight: 38,
    justifyContent: 'center',
    paddingHorizontal: 10,
    borderRadius: 13,
  },
});

export default SegmentedControl;
