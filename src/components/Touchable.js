import {Pressable, StyleSheet} from 'react-native';
import {useColors} from '../theme';

/** The base of every control. `color` is the theme token of its background. */
const Touchable = ({
  color = 'transparent',
  role = 'button',
  style,
  ...pressableProps
}) => {
  const colors = useColors();

  return (
    <Pressable
      role={role}
      style={({pressed}) => [
        {backgroundColor: colors[color]},
        style,
        pressed && styles.pressed,
      ]}
      {...pressableProps}
    />
  );
};

const styles = StyleSheet.create({
  pressed: {opacity: 0.85, transform: [{scale: 0.98}]},
});

export default Touchable;
