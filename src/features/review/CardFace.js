import {getCategory} from '../../catalog';
import AppText from '../../components/AppText';
import FlashCard from '../../components/FlashCard';
import IllustrationTile from '../../components/IllustrationTile';
import ItemHeadline from '../../components/ItemHeadline';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useLayout} from '../../hooks/useLayout';
import {getTint} from '../../theme';

const CardFace = ({item, form, isRevealed}) => {
  const {isShort} = useLayout();
  const category = getCategory(item.categoryId);
  useAnnouncement(`Say it in Hindi: ${item.english}`);

  return (
    <FlashCard item={item}>
      {!item.imageKey && !isShort && (
        <IllustrationTile
          name={category.iconKey}
          tint={getTint(category.order)}
          size={72}
        />
      )}
      <AppText isCentered variant="captionBold" color="textSecondary">
        {isRevealed ? category.name : `${category.name} · Say it in Hindi`}
      </AppText>
      {isRevealed ? (
        <ItemHeadline form={form} english={item.english} />
      ) : (
        <AppText
          isCentered
          role="heading"
          variant={isShort ? 'heading' : 'title'}>
          {item.english}
        </AppText>
      )}
    </FlashCard>
  );
};

export default CardFace;
