import {impactAsync} from 'expo-haptics';
import {useState} from 'react';
import {useAppStore, useControllers} from '../../hooks/appContext';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import ConfirmationSheet from '../ConfirmationSheet';
import AudioControl from './AudioControl';

const RecordControl = ({item}) => {
  const {recording, systemSettings} = useControllers();
  const isRecording = useAppStore(state => state.isRecording);
  const [outcome, setOutcome] = useState(null);
  useAnnouncement(isRecording && 'Recording');
  useAnnouncement(outcome === 'saved' && 'Recording saved');

  const handleRecord = async () => {
    impactAsync();
    setOutcome(null);
    setOutcome(await recording.recordItem(item));
  };

  const handleOpenSettings = () => {
    setOutcome(null);
    systemSettings.open();
  };

  return (
    <>
      <AudioControl
        label={isRecording ? 'Stop' : 'Record'}
        icon={isRecording ? 'stop' : 'mic'}
        variant="record"
        isActive={isRecording}
        onPress={isRecording ? recording.stopRecording : handleRecord}
      />
      {outcome === 'denied' && (
        <ConfirmationSheet
          illustration="microphone"
          title="The microphone is off"
          message="Boliye needs it to record you. Your recordings stay on this phone."
          confirmLabel="Open settings"
          cancelLabel="Not now"
          onConfirm={handleOpenSettings}
          onCancel={() => setOutcome(null)}
        />
      )}
    </>
  );
};

export default RecordControl;
