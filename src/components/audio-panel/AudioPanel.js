import {StyleSheet} from 'react-native';
import BottomPanel from '../BottomPanel';
import Row from '../Row';
import CompareControl from './CompareControl';
import GuideControl from './GuideControl';
import GuideTrack from './GuideTrack';
import RecordControl from './RecordControl';
import RecordingTrack from './RecordingTrack';

/** Both waveforms, and the listen, record and compare controls for `form` of `item`. */
const AudioPanel = ({item, form, children}) => (
  <BottomPanel>
    <Row gap={10} style={styles.row}>
      <GuideTrack form={form} />
      <RecordingTrack itemId={item.id} />
    </Row>
    <Row gap={0} style={styles.row}>
      <GuideControl form={form} />
      <GuideControl form={form} isSlow />
      <RecordControl item={item} />
      <CompareControl form={form} itemId={item.id} />
    </Row>
    {children}
  </BottomPanel>
);

const styles = StyleSheet.create({
  row: {alignItems: 'stretch'},
});

export default AudioPanel;
