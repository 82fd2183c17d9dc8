import {useNavigation} from '@react-navigation/native';
import MessageScreen from './MessageScreen';
import ScreenHeader from './ScreenHeader';

const LockedScreen = () => {
  const navigation = useNavigation();

  return (
    <MessageScreen
      header={<ScreenHeader />}
      illustration="locked"
      title="This needs Premium"
      message="Your favorites, recordings and progress are still here."
      action={{
        label: 'See Premium',
        onPress: () => navigation.navigate('Paywall'),
      }}
    />
  );
};

export default LockedScreen;
