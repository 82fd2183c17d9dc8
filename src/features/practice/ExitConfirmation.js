import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useState} from 'react';
import ConfirmationSheet from '../../components/ConfirmationSheet';

/** While mounted, asks before Close, Android back or the iOS gesture removes the screen. */
const ExitConfirmation = () => {
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState(null);
  usePreventRemove(true, ({data}) => setPendingAction(data.action));

  const handleConfirm = () => {
    setPendingAction(null);
    navigation.dispatch(pendingAction);
  };

  return (
    pendingAction && (
      <ConfirmationSheet
        illustration="door"
        tint="yellowTint"
        title="Leave this quiz?"
        message="Your score is only saved when you finish."
        confirmLabel="Leave quiz"
        confirmVariant="danger"
        cancelLabel="Keep going"
        onConfirm={handleConfirm}
        onCancel={() => setPendingAction(null)}
      />
    )
  );
};

export default ExitConfirmation;
