import {StyleSheet, View} from 'react-native';
import Card from '../../components/Card';
import ItemHeadline from '../../components/ItemHeadline';
import Row from '../../components/Row';
import {radii} from '../../theme';
import Chip from './Chip';
import FullScreenButton from './FullScreenButton';
import Gloss from './Gloss';

const PhraseCard = ({phrase, form, isFeminine, onSwitchForm}) => {
  const hasVariant = Boolean(
    phrase.femaleSpeakerVariant ?? phrase.femaleListenerVariant,
  );
  const formLabel = `Said ${phrase.femaleSpeakerVariant ? 'by' : 'to'} a ${isFeminine ? 'woman' : 'man'}`;

  return (
    <Card style={styles.card}>
      <Row gap={4}>
        <Row gap={6} style={styles.chips}>
          {hasVariant && (
            <Chip label={formLabel} color="yellowTint" onPress={onSwitchForm} />
          )}
          {phrase.formality === 'casual' && (
            <Chip label="Casual" color="redTint" />
          )}
        </Row>
        <FullScreenButton itemId={phrase.id} isFeminine={isFeminine} />
      </Row>
      <View style={styles.content}>
        <ItemHeadline form={form} english={phrase.english} />
        <Gloss form={form} gloss={phrase.gloss} />
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  content: {flexGrow: 1, justifyContent: 'center', gap: 4, paddingBottom: 16},
  card: {flexGrow: 1, gap: 4, paddingTop: 10, borderRadius: radii.sheet},
  chips: {flex: 1, flexWrap: 'wrap'},
});

export default PhraseCard;
