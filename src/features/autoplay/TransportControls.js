import {StyleSheet} from 'react-native';
import AppText from '../../components/AppText';
import BottomPanel from '../../components/BottomPanel';
import Icon from '../../components/Icon';
import IconButton from '../../components/IconButton';
import Row from '../../components/Row';
import Surface from '../../components/Surface';
import {radii} from '../../theme';

const PHASES = {
  listening: {label: 'Listen', icon: 'volume-high', tint: 'blueTint'},
  repeating: {
    label: 'Your turn: say it aloud',
    icon: 'chatbubble-ellipses',
    tint: 'yellowTint',
  },
  paused: {label: 'Paused', icon: 'pause', tint: 'surfaceVariant'},
};

const SkipButton = ({onPress, ...buttonProps}) => (
  <IconButton
    size={56}
    color={onPress ? 'blueTint' : 'surfaceVariant'}
    iconColor={onPress ? 'primary' : 'border'}
    iconSize={24}
    disabled={!onPress}
    onPress={onPress}
    {...buttonProps}
  />
);

const TransportControls = ({phase, onPrevious, onTogglePause, onNext}) => {
  const {label, icon, tint} = PHASES[phase];
  const isPaused = phase === 'paused';

  return (
    <BottomPanel>
      <Surface color={tint} style={styles.phase}>
        <Icon name={icon} size={20} />
        <AppText isCompact variant="bodyBold" style={styles.phaseLabel}>
          {label}
        </AppText>
      </Surface>
      <Row gap={24} style={styles.buttons}>
        <SkipButton
          icon="play-skip-back"
          label="Previous"
          onPress={onPrevious}
        />
        <IconButton
          size={72}
          color="primary"
          icon={isPaused ? 'play' : 'pause'}
          iconColor="onPrimary"
          label={isPaused ? 'Resume' : 'Pause'}
          onPress={onTogglePause}
        />
        <SkipButton icon="play-skip-forward" label="Next" onPress={onNext} />
      </Row>
    </BottomPanel>
  );
};

const styles = StyleSheet.create({
  phase: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    padding: 12,
    borderRadius: radii.button,
  },
  phaseLabel: {flexShrink: 1},
  buttons: {justifyContent: 'center'},
});

export default TransportControls;
