import {zip} from 'es-toolkit';
import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import HindiText from '../../components/HindiText';
import RomanText from '../../components/RomanText';
import Surface from '../../components/Surface';
import {splitWords} from '../../domain/words';
import {radii} from '../../theme';

const Gloss = ({form, gloss}) => (
  <View style={styles.words}>
    {zip(splitWords(form.hindi), splitWords(form.roman), gloss).map(
      ([hindi, roman, english], index) => (
        <Surface
          key={index}
          accessible
          color="surfaceVariant"
          style={styles.word}>
          <HindiText size={17}>{hindi}</HindiText>
          <RomanText variant="caption">{roman}</RomanText>
          <AppText variant="caption" color="textSecondary">
            {english}
          </AppText>
        </Surface>
      ),
    )}
  </View>
);

const styles = StyleSheet.create({
  words: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: 6,
    marginTop: 14,
  },
  word: {
    minWidth: 44,
    alignItems: 'center',
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: radii.button,
  },
});

export default Gloss;
