import {sumBy} from 'es-toolkit';
import {formatFileSize} from '../../domain/format';
import {useAppStore, useControllers} from '../../hooks/appContext';
import DeletionRow from './DeletionRow';

const CONFIRMATION = {
  title: 'Remove downloads?',
  message:
    'Premium audio and pictures will need a connection again. Your recordings and progress stay.',
  confirmLabel: 'Remove',
};

const RemoveDownloadsRow = () => {
  const {mediaCache} = useControllers();
  const entries = Object.values(useAppStore(state => state.mediaCache));

  return entries.length > 0 ? (
    <DeletionRow
      icon="close-circle-outline"
      title="Remove downloads"
      description={formatFileSize(sumBy(entries, entry => entry.bytes))}
      confirmation={CONFIRMATION}
      onDelete={mediaCache.removeDownloads}
    />
  ) : null;
};

export default RemoveDownloadsRow;
