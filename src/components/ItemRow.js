import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {getCategory} from '../catalog';
import {useAppStore} from '../hooks/appContext';
import {useIsLocked} from '../hooks/useAccess';
import {useLayout} from '../hooks/useLayout';
import {useSpeakerForm} from '../hooks/useSpeakerForm';
import {selectIsPlaying} from '../store/playbackSlice';
import {getTint, radii, useColors} from '../theme';
import AppText from './AppText';
import Card from './Card';
import FavoriteButton from './FavoriteButton';
import ItemText from './ItemText';
import LockBadge from './LockBadge';
import PlayButton from './PlayButton';
import Row from './Row';
import Surface from './Surface';
import Touchable from './Touchable';
import WordPicture from './WordPicture';

const LockedContent = ({item}) => (
  <>
    <View style={styles.flexible}>
      <AppText variant="bodyBold">{item.english}</AppText>
      <AppText variant="caption" color="textSecondary">
        {getCategory(item.categoryId).name} · Premium
      </AppText>
    </View>
    <LockBadge />
  </>
);

const UnlockedContent = ({item, form}) => (
  <>
    {item.imageKey && (
      <Surface
        color={getTint(getCategory(item.categoryId).order)}
        style={styles.thumbnail}>
        <WordPicture imageKey={item.imageKey} size={56} />
      </Surface>
    )}
    <ItemText form={form} english={item.english} />
  </>
);

/** `onPress` and `onFavoriteRemove` receive the item, and must be stable for the memo to hold. */
const ItemRow = ({item, onPress, onFavoriteRemove}) => {
  const colors = useColors();
  const {isNarrow} = useLayout();
  const form = useSpeakerForm(item);
  const isLocked = useIsLocked(item);
  const isPlaying = useAppStore(state => selectIsPlaying(state, form.audioKey));

  return (
    <Card
      style={[
        styles.card,
        !isNarrow && styles.horizontal,
        {borderColor: isPlaying ? colors.blue : colors.surface},
      ]}>
      <Touchable
        aria-label={`${item.english}, ${isLocked ? 'locked' : form.hindi}`}
        onPress={() => onPress(item)}
        style={[styles.content, !isNarrow && styles.flexible]}>
        {isLocked ? (
          <LockedContent item={item} />
        ) : (
          <UnlockedContent item={item} form={form} />
        )}
      </Touchable>
      <Row gap={4} style={styles.actions}>
        {!isLocked && (
          <PlayButton form={form} label={`Play: ${item.english}`} />
        )}
        <FavoriteButton item={item} onRemove={onFavoriteRemove} />
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {padding: 4, borderWidth: 2},
  horizontal: {flexDirection: 'row'},
  flexible: {flex: 1},
  content: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 8,
    paddingVertical: 4,
  },
  actions: {justifyContent: 'flex-end'},
  thumbnail: {padding: 4, borderRadius: radii.button},
});

export default memo(ItemRow);
