import {StyleSheet} from 'react-native';
import {radii, useColors} from '../theme';
import Surface from './Surface';
import Touchable from './Touchable';

/** A raised surface, which is a button when it has `onPress`. */
const Card = ({style, ...props}) => {
  const colors = useColors();
  const Container = props.onPress ? Touchable : Surface;

  return (
    <Container
      color="surface"
      style={[styles.card, {boxShadow: `0 2px 8px ${colors.shadow}`}, style]}
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  card: {borderRadius: radii.card, padding: 14},
});

export default Card;
