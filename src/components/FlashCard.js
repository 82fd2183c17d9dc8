import {StyleSheet, View} from 'react-native';
import {getCategory} from '../catalog';
import {useLayout} from '../hooks/useLayout';
import {getTint, radii} from '../theme';
import AppText from './AppText';
import Card from './Card';
import Illustration from './Illustration';
import SlideIn from './SlideIn';
import Surface from './Surface';
import WordPicture from './WordPicture';

/** A card that fills the screen body, with the artwork and category of `item` above `children`. */
const FlashCard = ({item, children}) => {
  const {isShort} = useLayout();
  const category = getCategory(item.categoryId);

  return (
    <SlideIn key={item.id} offsetX={80} style={styles.container}>
      <Card style={styles.card}>
        <Surface
          color={getTint(category.order)}
          style={[
            styles.artwork,
            isShort ? styles.shortArtwork : styles.tallArtwork,
          ]}>
          {item.imageKey ? (
            <WordPicture imageKey={item.imageKey} size={isShort ? 64 : 150} />
          ) : (
            <Illustration name={category.iconKey} size={isShort ? 32 : 104} />
          )}
          <AppText isCentered isCompact variant="captionBold">
            {category.name}
          </AppText>
        </Surface>
        <View style={styles.content}>{children}</View>
      </Card>
    </SlideIn>
  );
};

const styles = StyleSheet.create({
  container: {flexGrow: 1},
  card: {flexGrow: 1, padding: 12, borderRadius: radii.sheet},
  artwork: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    padding: 6,
    borderRadius: radii.card,
  },
  tallArtwork: {flexGrow: 0.5, minHeight: 190},
  shortArtwork: {flexDirection: 'row'},
  content: {flexGrow: 1, justifyContent: 'center', gap: 6, padding: 6},
});

export default FlashCard;
