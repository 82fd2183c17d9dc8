import {useNavigation} from '@react-navigation/native';
import Constants from 'expo-constants';
import Chevron from '../../components/Chevron';
import SettingsRow from './SettingsRow';
import SettingsSection from './SettingsSection';

const DocumentRow = ({documentId, ...rowProps}) => {
  const navigation = useNavigation();

  return (
    <SettingsRow
      {...rowProps}
      onPress={() => navigation.navigate('Document', {documentId})}>
      <Chevron />
    </SettingsRow>
  );
};

const AboutSection = () => (
  <SettingsSection title="About">
    <DocumentRow
      documentId="privacy"
      icon="lock-closed-outline"
      title="Privacy"
    />
    <DocumentRow
      documentId="terms"
      icon="document-text-outline"
      title="Terms"
    />
    <DocumentRow
      documentId="credits"
      icon="heart-outline"
      title="Credits"
      description={`Boliye ${Constants.expoConfig.version}`}
    />
  </SettingsSection>
);

export default AboutSection;
