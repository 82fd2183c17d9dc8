import {useNavigation} from '@react-navigation/native';
import {getMediaInfo} from '../../catalog/media';
import {useAppStore} from '../../hooks/appContext';
import {selectUsesDeviceVoice} from '../../store/playbackSlice';
import Waveform from '../Waveform';
import PlaybackWaveform from './PlaybackWaveform';
import Track from './Track';

const GuideTrack = ({form}) => {
  const navigation = useNavigation();
  const usesDeviceVoice = useAppStore(selectUsesDeviceVoice);
  const {peaks, isSynthesized} = getMediaInfo(form.audioKey);
  const voiceLabel = usesDeviceVoice ? 'Phone voice' : 'Computer voice';
  const voiceLinkProps = {
    'aria-label': `${voiceLabel}. Change the guide voice`,
    detail: voiceLabel,
    detailColor: 'primary',
    onPress: () => navigation.navigate('Voice'),
  };

  return (
    <Track
      title="Guide"
      {...((usesDeviceVoice || isSynthesized) && voiceLinkProps)}>
      {usesDeviceVoice ? (
        // Text-to-speech reports no position, so the clip's waveform is static.
        <Waveform peaks={peaks} color="blue" />
      ) : (
        <PlaybackWaveform sourceId={form.audioKey} peaks={peaks} color="blue" />
      )}
    </Track>
  );
};

export default GuideTrack;
