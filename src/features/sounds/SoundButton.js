import {StyleSheet} from 'react-native';
import Touchable from '../../components/Touchable';
import {useGuideAudio} from '../../hooks/useGuideAudio';
import {radii, useColors} from '../../theme';

/** Plays `sound` when pressed, and is outlined while it plays. */
const SoundButton = ({sound, color, style, children}) => {
  const colors = useColors();
  const {isPlaying, playAudio} = useGuideAudio(sound);

  return (
    <Touchable
      aria-label={`Play ${sound.hindi}, ${sound.english ?? sound.roman}`}
      color={color}
      onPress={playAudio}
      style={[
        styles.button,
        {borderColor: colors[isPlaying ? 'blue' : color]},
        style,
      ]}>
      {children}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {alignItems: 'center', borderRadius: radii.card, borderWidth: 2},
});

export default SoundButton;
