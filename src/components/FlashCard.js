import {StyleSheet} from 'react-native';
import {useLayout} from '../hooks/useLayout';
import {radii} from '../theme';
import Card from './Card';
import SlideIn from './SlideIn';
import WordPicture from './WordPicture';

/** A card that fills the screen body, with the picture of a word above `children`. */
const FlashCard = ({item, children}) => {
  const {isShort} = useLayout();

  return (
    <SlideIn key={item.id} offsetX={80} style={styles.container}>
      <Card style={styles.card}>
        {item.imageKey && (
          <WordPicture imageKey={item.imageKey} size={isShort ? 80 : 168} />
        )}
        {children}
      </Card>
    </SlideIn>
  );
};

const styles = StyleSheet.create({
  container: {flexGrow: 1},
  card: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 10,
    borderRadius: radii.sheet,
  },
});

export default FlashCard;
