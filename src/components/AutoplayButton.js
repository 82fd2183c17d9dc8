import {useOpenRoute} from '../hooks/useAccess';
import IconButton from './IconButton';

const AutoplayButton = ({categoryId}) => {
  const openRoute = useOpenRoute();

  return (
    <IconButton
      icon="headset-outline"
      label="Listen hands-free"
      onPress={() => openRoute('Autoplay', {categoryId})}
    />
  );
};

export default AutoplayButton;
