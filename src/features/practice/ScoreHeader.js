import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import HindiText from '../../components/HindiText';
import Illustration from '../../components/Illustration';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useSetting} from '../../hooks/useSetting';
import ScoreRing from './ScoreRing';

const SCORE_MESSAGES = [
  {
    minFraction: 1,
    hindi: 'शाबाश!',
    roman: 'shābāsh',
    english: 'Bravo',
    illustration: 'trophy',
  },
  {
    minFraction: 0.6,
    hindi: 'बहुत अच्छे!',
    roman: 'bahut achchhe',
    english: 'Well done',
    illustration: 'party_popper',
  },
  {
    minFraction: 0,
    hindi: 'अच्छी कोशिश!',
    roman: 'achchhī koshish',
    english: 'Good try',
    illustration: 'flexed_biceps',
  },
];

const ScoreHeader = ({score: {correct, total}}) => {
  const [showRoman] = useSetting('showRoman');
  const {hindi, roman, english, illustration} = SCORE_MESSAGES.find(
    ({minFraction}) => correct / total >= minFraction,
  );
  const label = `${correct} of ${total} correct`;
  useAnnouncement(label);

  return (
    <View style={styles.container}>
      <View accessible role="img" aria-label={label}>
        <ScoreRing correct={correct} total={total} />
        <Illustration
          name={illustration}
          size={56}
          style={styles.illustration}
        />
      </View>
      <HindiText size={28} style={styles.hindi}>
        {hindi}
      </HindiText>
      <AppText isCentered color="textSecondary">
        {showRoman ? `${roman} · ${english}` : english}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  container: {alignItems: 'center', paddingTop: 16, paddingBottom: 6},
  illustration: {position: 'absolute', top: -4, right: -58},
  hindi: {marginTop: 6},
});

export default ScoreHeader;
