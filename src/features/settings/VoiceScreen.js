import {useEffect, useState} from 'react';
import {Platform, StyleSheet, View} from 'react-native';
import {firstItem} from '../../catalog';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import RadioCard from '../../components/RadioCard';
import Screen from '../../components/Screen';
import ScreenBody from '../../components/ScreenBody';
import ScreenFooter from '../../components/ScreenFooter';
import ScreenHeader from '../../components/ScreenHeader';
import {useAppStore, useControllers} from '../../hooks/appContext';
import {useLayout} from '../../hooks/useLayout';
import {selectUsesDeviceVoice} from '../../store/playbackSlice';
import {spacing} from '../../theme';

const INSTALL_STEPS =
  Platform.OS === 'ios'
    ? 'Open Settings › Accessibility › Read & Speak (or Spoken Content) › Voices, and download Hindi.'
    : 'Open Settings, search for “Text-to-speech”, choose Google’s engine › Install voice data, and download Hindi.';

const VoiceScreen = () => {
  const {playback} = useControllers();
  const {isShort} = useLayout();
  const isForeground = useAppStore(state => state.isForeground);
  const usesDeviceVoice = useAppStore(selectUsesDeviceVoice);
  const updateSettings = useAppStore(state => state.updateSettings);
  // Null until the first detection finishes.
  const [isVoiceInstalled, setIsVoiceInstalled] = useState(null);

  // Runs again on return from the system settings.
  useEffect(() => {
    playback.detectDeviceVoice().then(setIsVoiceInstalled);
  }, [isForeground, playback]);

  return (
    <Screen>
      <ScreenHeader title="Voice" />
      <ScreenBody>
        {!isShort && (
          <View>
            <EmptyState
              isSmall
              illustration="speaking_head"
              title="Choose your guide"
              message="It speaks in lists, Compare, quizzes and Review."
            />
          </View>
        )}
        <View role="radiogroup" aria-label="Voice" style={styles.options}>
          <RadioCard
            title="Guide clips"
            description="Boliye’s own audio. It matches the romanization and the waveform."
            isSelected={!usesDeviceVoice}
            onPress={() => updateSettings({voice: 'guide'})}
          />
          <RadioCard
            title="Phone voice"
            description={
              isVoiceInstalled === false
                ? 'Not installed'
                : 'Your phone’s own Hindi voice. It works offline, with no audio to download.'
            }
            disabled={!isVoiceInstalled}
            isSelected={usesDeviceVoice}
            onPress={() => updateSettings({voice: 'device'})}
          />
        </View>
        {isVoiceInstalled === false && (
          <Banner
            icon="download-outline"
            message={`This phone has no offline Hindi voice. ${INSTALL_STEPS}`}
          />
        )}
      </ScreenBody>
      <ScreenFooter>
        <Button
          icon="play"
          label="Hear a sample"
          onPress={() => playback.playGuide(firstItem)}
        />
      </ScreenFooter>
    </Screen>
  );
};

const styles = StyleSheet.create({
  options: {gap: spacing.gap},
});

export default VoiceScreen;
