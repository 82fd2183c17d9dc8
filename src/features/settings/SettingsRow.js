import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import Row from '../../components/Row';
import Touchable from '../../components/Touchable';
import {useLayout} from '../../hooks/useLayout';

/** With `onPress` the whole row is a button. Otherwise `children` is its control. */
const SettingsRow = ({
  icon,
  title,
  titleColor,
  description,
  children,
  ...touchableProps
}) => {
  const {isNarrow} = useLayout();
  const label = (
    <Row style={styles.label}>
      <Icon name={icon} size={24} color="primary" />
      <View style={styles.text}>
        <AppText variant="calloutBold" color={titleColor}>
          {title}
        </AppText>
        {description && (
          <AppText variant="caption" color="textSecondary">
            {description}
          </AppText>
        )}
      </View>
    </Row>
  );

  return touchableProps.onPress ? (
    <Touchable
      aria-label={description ? `${title}, ${description}` : title}
      style={styles.row}
      {...touchableProps}>
      {label}
      {children}
    </Touchable>
  ) : (
    <View style={[styles.row, isNarrow && styles.stackedRow]}>
      {label}
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingVertical: 6,
  },
  stackedRow: {flexDirection: 'column', alignItems: 'flex-end'},
  label: {flexGrow: 1, flexShrink: 1, alignSelf: 'stretch'},
  text: {flex: 1},
});

export default SettingsRow;
