import {StyleSheet} from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import HindiText from '../../components/HindiText';
import IconButton from '../../components/IconButton';
import {useControllers} from '../../hooks/appContext';
import {spacing} from '../../theme';
import SoundButton from './SoundButton';

const PairWord = ({word, color}) => (
  <SoundButton sound={word} color={color} style={styles.word}>
    <HindiText size={26}>{word.hindi}</HindiText>
    <AppText isCompact variant="calloutBold" color="primary">
      {word.roman}
    </AppText>
    <AppText isCentered isCompact variant="caption">
      {word.english}
    </AppText>
  </SoundButton>
);

const PairCard = ({pair: {first, second}}) => {
  const {playback} = useControllers();

  return (
    <Card style={styles.card}>
      <PairWord word={first} color="blueTint" />
      <IconButton
        color="primary"
        icon="swap-horizontal"
        iconColor="onPrimary"
        label={`Compare ${first.hindi} and ${second.hindi}`}
        onPress={() => playback.playPair(first, second)}
      />
      <PairWord word={second} color="yellowTint" />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    marginBottom: spacing.gap,
    padding: 10,
  },
  word: {flex: 1, alignSelf: 'stretch', padding: 6},
});

export default PairCard;
