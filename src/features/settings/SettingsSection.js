import {StyleSheet} from 'react-native';
import Card from '../../components/Card';
import SectionHeading from '../../components/SectionHeading';

const SettingsSection = ({title, children}) => (
  <>
    <SectionHeading>{title}</SectionHeading>
    <Card style={styles.card}>{children}</Card>
  </>
);

const styles = StyleSheet.create({
  card: {paddingVertical: 4},
});

export default SettingsSection;
