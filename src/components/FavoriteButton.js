import {selectionAsync} from 'expo-haptics';
import {useAppStore} from '../hooks/appContext';
import {useIsLocked} from '../hooks/useAccess';
import IconButton from './IconButton';

/** A locked item can be removed from favorites but not added. */
const FavoriteButton = ({item, onRemove}) => {
  const isLocked = useIsLocked(item);
  const isFavorite = useAppStore(state => item.id in state.favorites);
  const toggleFavorite = useAppStore(state => state.toggleFavorite);

  if (isLocked && !isFavorite) {
    return null;
  }

  const handlePress = () => {
    toggleFavorite(item);
    selectionAsync();
    if (isFavorite) {
      onRemove?.(item);
    }
  };

  return (
    <IconButton
      color="transparent"
      icon={isFavorite ? 'star' : 'star-outline'}
      iconColor={isFavorite ? 'star' : 'textSecondary'}
      iconSize={24}
      label={`${isFavorite ? 'Remove from' : 'Add to'} favorites: ${item.english}`}
      onPress={handlePress}
    />
  );
};

export default FavoriteButton;
