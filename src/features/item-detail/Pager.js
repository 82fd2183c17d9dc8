import {StyleSheet} from 'react-native';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import Row from '../../components/Row';
import Touchable from '../../components/Touchable';
import {spacing} from '../../theme';

const PagerButton = ({label, icon, style, onPress}) => (
  <Touchable
    aria-label={label}
    disabled={!onPress}
    hitSlop={4}
    onPress={onPress}>
    <Row gap={2} style={[styles.button, !onPress && styles.disabled, style]}>
      <Icon name={icon} size={18} color="textSecondary" />
      <AppText isCompact variant="captionBold" color="textSecondary">
        {label}
      </AppText>
    </Row>
  </Touchable>
);

const Pager = ({onPrevious, onNext}) => (
  <Row style={styles.pager}>
    <PagerButton label="Previous" icon="chevron-back" onPress={onPrevious} />
    <PagerButton
      label="Next"
      icon="chevron-forward"
      onPress={onNext}
      style={styles.reversed}
    />
  </Row>
);

const styles = StyleSheet.create({
  pager: {justifyContent: 'space-between'},
  button: {minHeight: 44, paddingHorizontal: spacing.screen},
  reversed: {flexDirection: 'row-reverse'},
  disabled: {opacity: 0.35},
});

export default Pager;
