import {capitalize} from 'es-toolkit';
import {StyleSheet, View} from 'react-native';
import {getCategory} from '../../catalog';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import ItemHeadline from '../../components/ItemHeadline';
import Surface from '../../components/Surface';
import WordPicture from '../../components/WordPicture';
import {useAppStore} from '../../hooks/appContext';
import {useLayout} from '../../hooks/useLayout';
import {isErrorStatus, selectMediaStatus} from '../../store/mediaSlice';
import {getTint, radii} from '../../theme';
import FullScreenButton from './FullScreenButton';

// Leaves room for the word below the download error notice.
const PLACEHOLDER_SIZE = 40;

const WordCard = ({word}) => {
  const pictureSize = useLayout().isShort ? 116 : 188;
  const hasImageError = useAppStore(state =>
    isErrorStatus(selectMediaStatus(state, word.imageKey)),
  );

  return (
    <Card style={styles.card}>
      <Surface
        color={getTint(getCategory(word.categoryId).order)}
        style={styles.picture}>
        <WordPicture
          imageKey={word.imageKey}
          label={`Picture: ${word.english}`}
          size={hasImageError ? PLACEHOLDER_SIZE : pictureSize}
        />
        <View style={styles.fullScreenButton}>
          <FullScreenButton itemId={word.id} />
        </View>
      </Surface>
      <ItemHeadline form={word} english={word.english} />
      <AppText isCentered variant="caption" color="textSecondary">
        {capitalize(word.gender ? `${word.gender} noun` : word.partOfSpeech)}
      </AppText>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {gap: 2, padding: 12, borderRadius: radii.sheet},
  picture: {
    alignItems: 'center',
    marginBottom: 6,
    padding: 4,
    borderRadius: radii.card,
  },
  fullScreenButton: {position: 'absolute', top: 2, right: 2},
});

export default WordCard;
