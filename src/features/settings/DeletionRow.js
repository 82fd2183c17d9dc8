import {useState} from 'react';
import ConfirmationSheet from '../../components/ConfirmationSheet';
import SettingsRow from './SettingsRow';

/** A row that calls `onDelete` after the learner accepts `confirmation`. */
const DeletionRow = ({confirmation, onDelete, ...rowProps}) => {
  const [isConfirming, setIsConfirming] = useState(false);

  const handleConfirm = () => {
    setIsConfirming(false);
    onDelete();
  };

  return (
    <>
      <SettingsRow
        {...rowProps}
        titleColor={rowProps.disabled ? 'textSecondary' : 'danger'}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmationSheet
          {...confirmation}
          illustration="wastebasket"
          confirmVariant="danger"
          cancelLabel="Keep them"
          onConfirm={handleConfirm}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
};

export default DeletionRow;
