import Card from '../../components/Card';
import ItemText from '../../components/ItemText';
import PlayButton from '../../components/PlayButton';
import Row from '../../components/Row';

const ExampleCard = ({example}) => (
  <Card>
    <Row>
      <ItemText form={example} english={example.english} />
      <PlayButton form={example} label={`Play: ${example.english}`} />
    </Row>
  </Card>
);

export default ExampleCard;
