import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import HindiText from '../../components/HindiText';
import Icon from '../../components/Icon';
import {MIN_TOUCH_SIZE, radii, spacing} from '../../theme';
import SoundButton from './SoundButton';

// Sounds is the key to the romanization, so it ignores the setting that hides it.
const LetterCard = ({letter}) => (
  <Card style={styles.card}>
    <SoundButton sound={letter} color="blueTint" style={styles.letter}>
      <HindiText size={34}>{letter.hindi}</HindiText>
      <AppText isCompact variant="bodyBold" color="primary">
        {letter.roman}
      </AppText>
    </SoundButton>
    <View style={styles.details}>
      <AppText>{letter.tip}</AppText>
      <SoundButton
        sound={letter.example}
        color="surfaceVariant"
        style={styles.example}>
        <Icon name="volume-medium" size={18} color="primary" />
        <HindiText size={17}>{letter.example.hindi}</HindiText>
        <AppText variant="caption" color="primary">
          {letter.example.roman}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {letter.example.english}
        </AppText>
      </SoundButton>
    </View>
  </Card>
);

const styles = StyleSheet.create({
  card: {flexDirection: 'row', gap: 12, marginBottom: spacing.gap, padding: 10},
  letter: {
    minWidth: 76,
    justifyContent: 'center',
    padding: 4,
    borderBottomLeftRadius: radii.tight,
  },
  details: {flex: 1, justifyContent: 'space-between', gap: 6},
  example: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    columnGap: 8,
    paddingHorizontal: 8,
    paddingVertical: 4,
    borderRadius: radii.button,
  },
});

export default memo(LetterCard);
