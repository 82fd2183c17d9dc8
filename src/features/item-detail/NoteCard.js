import {StyleSheet} from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Illustration from '../../components/Illustration';
import Row from '../../components/Row';

const NoteCard = ({note}) => (
  <Card>
    <Row>
      <Illustration name="light_bulb" size={28} />
      <AppText style={styles.note}>{note}</AppText>
    </Row>
  </Card>
);

const styles = StyleSheet.create({
  note: {flex: 1},
});

export default NoteCard;
