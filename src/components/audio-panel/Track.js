import {StyleSheet, View} from 'react-native';
import {radii} from '../../theme';
import AppText from '../AppText';
import Icon from '../Icon';
import Row from '../Row';
import Surface from '../Surface';
import Touchable from '../Touchable';

/** The titled box around a waveform, which is a button when it has `onPress`. */
const Track = ({
  icon,
  title,
  detail,
  detailColor = 'textSecondary',
  children,
  ...containerProps
}) => {
  const Container = containerProps.onPress ? Touchable : Surface;

  return (
    <Container color="surfaceVariant" style={styles.track} {...containerProps}>
      <View style={styles.header}>
        <Row gap={3} style={styles.title}>
          {icon && <Icon name={icon} size={12} color="danger" />}
          <AppText isCompact variant="captionBold" style={styles.title}>
            {title}
          </AppText>
        </Row>
        {detail && (
          <AppText
            isCompact
            variant="caption"
            color={detailColor}
            style={styles.detail}>
            {detail}
          </AppText>
        )}
      </View>
      {children}
    </Container>
  );
};

const styles = StyleSheet.create({
  track: {
    flex: 1,
    justifyContent: 'space-between',
    gap: 4,
    padding: 10,
    borderRadius: radii.button,
  },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 6,
  },
  title: {flexShrink: 1},
  detail: {fontSize: 12},
});

export default Track;
