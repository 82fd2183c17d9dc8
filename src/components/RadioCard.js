import {StyleSheet, View} from 'react-native';
import {radii, useColors} from '../theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const RadioCard = ({
  title,
  description,
  value,
  isSelected,
  ...touchableProps
}) => {
  const colors = useColors();

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={[title, value, description].filter(Boolean).join(', ')}
      color="surface"
      style={[
        styles.card,
        {borderColor: isSelected ? colors.primary : colors.border},
      ]}
      {...touchableProps}>
      <Icon
        name={isSelected ? 'radio-button-on' : 'radio-button-off'}
        color={isSelected ? 'primary' : 'textSecondary'}
      />
      <View style={styles.text}>
        <AppText variant="bodyBold">{title}</AppText>
        <AppText variant="caption" color="textSecondary">
          {description}
        </AppText>
      </View>
      {value && (
        <AppText isCompact variant="bodyBold">
          {value}
        </AppText>
      )}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 11,
    borderRadius: radii.card,
    borderWidth: 2,
    borderBottomWidth: 4,
  },
  text: {flex: 1},
});

export default RadioCard;
