import {useNavigation} from '@react-navigation/native';
import {Switch} from 'react-native';
import Chevron from '../../components/Chevron';
import SegmentedControl from '../../components/SegmentedControl';
import {useAppStore} from '../../hooks/appContext';
import {useSetting} from '../../hooks/useSetting';
import {selectUsesDeviceVoice} from '../../store/playbackSlice';
import {SLOW_SPEED, SPEAKER_GENDER_OPTIONS} from '../../config/settings';
import {useColors} from '../../theme';
import SettingsRow from './SettingsRow';
import SettingsSection from './SettingsSection';

const SPEED_OPTIONS = [1, SLOW_SPEED].map(value => ({
  value,
  label: `${value}×`,
}));

const SegmentedRow = ({icon, title, settingName, options}) => {
  const [value, setValue] = useSetting(settingName);

  return (
    <SettingsRow icon={icon} title={title}>
      <SegmentedControl
        label={title}
        options={options}
        value={value}
        onChange={setValue}
      />
    </SettingsRow>
  );
};

const LearningSection = () => {
  const colors = useColors();
  const navigation = useNavigation();
  const [showRoman, setShowRoman] = useSetting('showRoman');
  const usesDeviceVoice = useAppStore(selectUsesDeviceVoice);

  return (
    <SettingsSection title="Learning">
      <SettingsRow
        icon="text-outline"
        title="Show romanization"
        description="Hindi in English letters">
        <Switch
          accessibilityLabel="Show romanization"
          value={showRoman}
          onValueChange={setShowRoman}
          thumbColor={colors.heroSurface}

          trackColor={{false: colors.textSecondary, true: colors.green}}
        />
      </SettingsRow>
      <SegmentedRow
        icon="speedometer-outline"
        title="Audio speed"
        settingName="defaultSpeed"
        options={SPEED_OPTIONS}
      />
      <SegmentedRow
        icon="person-outline"
        title="I speak as"
        settingName="speakerGender"
        options={SPEAKER_GENDER_OPTIONS}
      />
      <SettingsRow
        icon="volume-medium-outline"
        title="Voice"
        description={usesDeviceVoice ? 'Phone voice' : 'Guide clips'}
        onPress={() => navigation.navigate('Voice')}>
        <Chevron />
      </SettingsRow>
    </SettingsSection>
  );
};

export default LearningSection;
