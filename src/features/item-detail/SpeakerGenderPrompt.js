import {StyleSheet} from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Row from '../../components/Row';
import {useSetting} from '../../hooks/useSetting';
import {SPEAKER_GENDER_OPTIONS} from '../../config/settings';
import {MIN_TOUCH_SIZE} from '../../theme';

const SpeakerGenderPrompt = () => {
  const [speakerGender, setSpeakerGender] = useSetting('speakerGender');

  if (speakerGender !== null) {
    return null;
  }

  return (
    <Card>
      <AppText variant="bodyBold">I speak as</AppText>
      <AppText color="textSecondary">
        Women and men say this differently. You can change it later in Settings.
      </AppText>
      <Row gap={10} style={styles.options}>
        {SPEAKER_GENDER_OPTIONS.map(({value, label}) => (
          <Button
            key={value}
            label={label}
            variant="secondary"
            onPress={() => setSpeakerGender(value)}
            style={styles.option}
          />
        ))}
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({
  options: {marginTop: 10},
  option: {flex: 1, minHeight: MIN_TOUCH_SIZE},
});

export default SpeakerGenderPrompt;
