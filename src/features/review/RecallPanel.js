import {StyleSheet, View} from 'react-native';
import {RecordControl, RecordingTrack} from '../../components/audio-panel';
import BottomPanel from '../../components/BottomPanel';
import Button from '../../components/Button';
import Row from '../../components/Row';

const RecallPanel = ({item, hasRecording, onReveal}) => (
  <BottomPanel>
    <Row gap={4} style={styles.recorder}>
      <View style={styles.track}>
        <RecordingTrack itemId={item.id} isRecordingHidden={!hasRecording} />
      </View>
      <RecordControl item={item} />
    </Row>
    <Button label="Show answer" onPress={onReveal} />
  </BottomPanel>
);

const styles = StyleSheet.create({
  // The height of the live waveform, so the panel does not move when a recording starts.
  recorder: {minHeight: 80},
  track: {flex: 2.6, flexDirection: 'row'},
});

export default RecallPanel;
