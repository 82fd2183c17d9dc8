import {useCallback, useEffect} from 'react';
import {StyleSheet} from 'react-native';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import Row from '../../components/Row';
import Touchable from '../../components/Touchable';
import {useAppStore, useControllers} from '../../hooks/appContext';
import {selectIsPlaying} from '../../store/playbackSlice';
import {SLOW_SPEED} from '../../config/settings';
import {radii} from '../../theme';

/** Plays `form` on mount and on request, and reports whether the last attempt failed. */
const AudioPrompt = ({form, size, onErrorChange}) => {
  const {playback} = useControllers();
  const isPlaying = useAppStore(state => selectIsPlaying(state, form.audioKey));

  const playPrompt = useCallback(
    async isSlow => {
      onErrorChange(false);
      if ((await playback.playGuide(form, {isSlow})) === 'failed') {
        onErrorChange(true);
      }
    },
    [form, onErrorChange, playback],
  );

  useEffect(() => {
    playPrompt(false);
  }, [playPrompt]);

  return (
    <Row gap={size / 6}>
      <Touchable
        aria-label="Play again"
        color="primary"
        onPress={() => playPrompt(false)}
        style={[
          styles.button,
          {
            width: size,
            height: size,
            borderRadius: size / 3,
            borderBottomLeftRadius: radii.tight,
          },
        ]}>
        <Icon
          name={isPlaying ? 'volume-high' : 'play'}
          size={size * 0.46}
          color="onPrimary"
        />
      </Touchable>
      <Touchable
        aria-label="Slow play"
        color="surface"
        onPress={() => playPrompt(true)}
        style={[styles.button, styles.slowButton]}>
        <AppText allowFontScaling={false} variant="calloutBold" color="primary">
          {SLOW_SPEED}×
        </AppText>
      </Touchable>
    </Row>
  );
};

const styles = StyleSheet.create({
  button: {alignItems: 'center', justifyContent: 'center'},
  slowButton: {width: 54, height: 54, borderRadius: 27},
});

export default AudioPrompt;
