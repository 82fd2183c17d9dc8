import {sumBy} from 'es-toolkit';
import {formatCount, formatFileSize} from '../../domain/format';
import {useAppStore, useControllers} from '../../hooks/appContext';
import DeletionRow from './DeletionRow';

const DeleteRecordingsRow = () => {
  const {recording} = useControllers();
  const recordings = Object.values(useAppStore(state => state.recordings));
  const countLabel = formatCount(recordings.length, 'recording');
  const sizeLabel = formatFileSize(sumBy(recordings, ({bytes}) => bytes));

  return (
    <DeletionRow
      icon="trash-outline"
      title="Delete my recordings"
      description={
        recordings.length > 0 ? `${countLabel} · ${sizeLabel}` : 'No recordings'
      }
      disabled={recordings.length === 0}
      confirmation={{
        title: `Delete ${countLabel}?`,
        message: 'This can’t be undone. Your favorites and progress stay.',
        confirmLabel: 'Delete',
      }}
      onDelete={recording.deleteRecordings}
    />
  );
};

export default DeleteRecordingsRow;
