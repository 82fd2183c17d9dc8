import {ScrollView, StyleSheet} from 'react-native';
import AppText from '../../components/AppText';
import BottomPanel from '../../components/BottomPanel';
import Button from '../../components/Button';
import Icon from '../../components/Icon';
import ItemText from '../../components/ItemText';
import PlayButton from '../../components/PlayButton';
import Row from '../../components/Row';
import SlideIn from '../../components/SlideIn';
import TapGuard from '../../components/TapGuard';
import {useAnnouncement} from '../../hooks/useAnnouncement';

const CORRECT_FEEDBACK = {
  title: 'Correct',
  icon: 'checkmark-circle',
  color: 'success',
  tint: 'greenTint',
};
const INCORRECT_FEEDBACK = {
  title: 'Not quite',
  icon: 'close-circle',
  color: 'danger',
  tint: 'redTint',
};

const FeedbackPanel = ({question: {item, form}, isCorrect, onContinue}) => {
  const {title, icon, color, tint} = isCorrect
    ? CORRECT_FEEDBACK
    : INCORRECT_FEEDBACK;
  useAnnouncement(`${title}. ${form.hindi} ${item.english}`);

  return (
    <SlideIn offsetY={120} style={styles.container}>
      <BottomPanel color={tint} style={styles.panel}>
        <ScrollView bounces={false}>
          <Row gap={6}>
            <Icon name={icon} color={color} />
            <AppText isCompact variant="heading" color={color}>
              {title}
            </AppText>
          </Row>
          <Row>
            <ItemText form={form} english={item.english} color="text" />
            <PlayButton form={form} label="Play the answer" color="surface" />
          </Row>
        </ScrollView>
        <TapGuard>
          <Button label="Continue" variant={color} onPress={onContinue} />
        </TapGuard>
      </BottomPanel>
    </SlideIn>
  );
};

const styles = StyleSheet.create({
  container: {maxHeight: '65%'},
  panel: {flexShrink: 1},
});

export default FeedbackPanel;
