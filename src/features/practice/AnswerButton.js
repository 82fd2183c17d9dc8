import {StyleSheet} from 'react-native';
import Touchable from '../../components/Touchable';
import {radii, useColors} from '../../theme';

const RESULT_COLORS = {
  none: {background: 'surface', border: 'border'},
  correct: {background: 'greenTint', border: 'green'},
  incorrect: {background: 'redTint', border: 'red'},
};

/** The raised button of an option or a tile. `result` is 'none', 'correct' or 'incorrect'. */
const AnswerButton = ({result = 'none', style, ...touchableProps}) => {
  const colors = useColors();
  const {background, border} = RESULT_COLORS[result];

  return (
    <Touchable
      color={background}
      style={[styles.button, {borderColor: colors[border]}, style]}
      {...touchableProps}
    />
  );
};

const styles = StyleSheet.create({
  button: {borderRadius: radii.button, borderWidth: 2, borderBottomWidth: 4},
});

export default AnswerButton;
