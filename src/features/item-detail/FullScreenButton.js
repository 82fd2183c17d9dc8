import IconButton from '../../components/IconButton';
import {useOpenRoute} from '../../hooks/useAccess';

const FullScreenButton = ({itemId, isFeminine = false}) => {
  const openRoute = useOpenRoute();

  return (
    <IconButton
      color="transparent"
      icon="expand-outline"
      iconColor="textSecondary"
      label="Show full screen"
      onPress={() => openRoute('FullScreenCard', {itemId, isFeminine})}
    />
  );
};

export default FullScreenButton;
