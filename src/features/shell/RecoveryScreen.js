import MessageScreen from '../../components/MessageScreen';

const RecoveryScreen = ({resetErrorBoundary}) => (
  <MessageScreen
    illustration="wrench"
    tint="redTint"
    title="Something went wrong"
    message="Your favorites, recordings and progress are safe."
    action={{label: 'Back to Home', onPress: resetErrorBoundary}}
  />
);

export default RecoveryScreen;
