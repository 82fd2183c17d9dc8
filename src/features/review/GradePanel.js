import {StyleSheet} from 'react-native';
import {AudioPanel} from '../../components/audio-panel';
import Button from '../../components/Button';
import Row from '../../components/Row';
import {useAppStore} from '../../hooks/appContext';

const GradePanel = ({item, form, onGrade}) => {
  const isRecording = useAppStore(state => state.isRecording);
  const sharedProps = {disabled: isRecording, style: styles.button};

  return (
    <AudioPanel item={item} form={form}>
      <Row gap={10}>
        <Button
          {...sharedProps}
          icon="refresh"
          label="Again"
          variant="accent"
          onPress={() => onGrade(false)}
        />
        <Button
          {...sharedProps}
          icon="checkmark"
          label="Got it"
          variant="success"
          onPress={() => onGrade(true)}
        />
      </Row>
    </AudioPanel>
  );
};

const styles = StyleSheet.create({
  button: {flex: 1},
});

export default GradePanel;
