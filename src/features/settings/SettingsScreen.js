import Banner from '../../components/Banner';
import Screen from '../../components/Screen';
import ScreenBody from '../../components/ScreenBody';
import ScreenHeader from '../../components/ScreenHeader';
import AboutSection from './AboutSection';
import DeleteRecordingsRow from './DeleteRecordingsRow';
import DownloadAllRow from './DownloadAllRow';
import LearningSection from './LearningSection';
import PremiumSection from './PremiumSection';
import RemoveDownloadsRow from './RemoveDownloadsRow';
import SettingsSection from './SettingsSection';

const SettingsScreen = () => (
  <Screen>
    <ScreenHeader title="Settings" />
    <ScreenBody>
      <LearningSection />
      <SettingsSection title="On this phone">
        <DownloadAllRow />
        <RemoveDownloadsRow />
        <DeleteRecordingsRow />
      </SettingsSection>
      <PremiumSection />
      <Banner
        icon="shield-checkmark"
        iconColor="success"
        tint="greenTint"
        message="No account and no tracking. Your recordings and progress stay on this phone."
      />
      <AboutSection />
    </ScreenBody>
  </Screen>
);

export default SettingsScreen;
