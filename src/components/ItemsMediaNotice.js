import {getSpeakerForm} from '../domain/spokenForm';
import {useAccessibleItems} from '../hooks/useAccess';
import {useSetting} from '../hooks/useSetting';
import MediaNotice from './MediaNotice';

/** The MediaNotice for what the ItemRows of `items` play and show. */
const ItemsMediaNotice = ({items}) => {
  const [speakerGender] = useSetting('speakerGender');
  const accessibleItems = useAccessibleItems(items);

  return (
    <MediaNotice
      audioKeys={accessibleItems.map(
        item => getSpeakerForm(item, speakerGender).audioKey,
      )}
      imageKeys={accessibleItems.flatMap(item => item.imageKey ?? [])}
    />
  );
};

export default ItemsMediaNotice;
