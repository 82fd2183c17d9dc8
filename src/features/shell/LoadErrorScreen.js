import MessageScreen from '../../components/MessageScreen';
import {useControllers} from '../../hooks/appContext';

const TEXT_BY_STATUS = {
  failed: {
    title: 'Couldn’t open your saved data',
    message: 'Your favorites and progress haven’t been changed.',
  },
  unsupportedVersion: {
    title: 'Boliye needs an update',
    message:
      'Your data was saved by a newer version. Update the app to open it.',
  },
};

const LoadErrorScreen = ({loadStatus}) => {
  const {lifecycle} = useControllers();

  return (
    <MessageScreen
      illustration="floppy_disk"
      tint="blueTint"
      {...TEXT_BY_STATUS[loadStatus]}
      action={{label: 'Retry', onPress: lifecycle.loadApp}}
    />
  );
};

export default LoadErrorScreen;
