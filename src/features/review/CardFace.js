import AppText from '../../components/AppText';
import FlashCard from '../../components/FlashCard';
import ItemHeadline from '../../components/ItemHeadline';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useLayout} from '../../hooks/useLayout';

const CardFace = ({item, form, isRevealed}) => {
  const {isShort} = useLayout();
  useAnnouncement(`Say it in Hindi: ${item.english}`);

  return (
    <FlashCard item={item}>
      {isRevealed ? (
        <ItemHeadline form={form} english={item.english} />
      ) : (
        <>
          <AppText isCentered variant="calloutBold" color="primary">
            Say it in Hindi
          </AppText>
          <AppText
            isCentered
            role="heading"
            variant={isShort ? 'heading' : 'title'}>
            {item.english}
          </AppText>
        </>
      )}
    </FlashCard>
  );
};

export default CardFace;
