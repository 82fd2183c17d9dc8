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
  isFullWidth = false,
}) => (
  <Surface
    role="radiogroup"
    aria-label={label}
    color={isFullWidth ? 'surface' : 'surfaceVariant'}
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
          style={[styles.segment, isFullWidth && styles.equalWidth]}>
          <AppText
            isCentered
            isCompact
            variant={isFullWidth ? 'calloutBold' : 'captionBold'}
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
  equalWidth: {flex: 1},
  segment: {
    minWidth: 48,
    minHeight: 38,
    justifyContent: 'center',
    paddingHorizontal: 10,
    borderRadius: 13,
  },
});

export default SegmentedControl;
