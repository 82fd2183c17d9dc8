import {chunk, partition} from 'es-toolkit';
import {StyleSheet, View} from 'react-native';
import {
  allCategories,
  firstCategory,
  firstItem,
  getCategoryItems,
} from '../../catalog';
import {getMediaInfo} from '../../catalog/media';
import AppText from '../../components/AppText';
import HindiText from '../../components/HindiText';
import Illustration from '../../components/Illustration';
import IllustrationTile from '../../components/IllustrationTile';
import LockBadge from '../../components/LockBadge';
import Row from '../../components/Row';
import Surface from '../../components/Surface';
import Waveform from '../../components/Waveform';
import {useLayout} from '../../hooks/useLayout';
import {radii} from '../../theme';

const SpeechBubble = ({illustration, isReply = false, children}) => {
  const {isShort} = useLayout();

  return (
    <Row style={isReply && styles.replyRow}>
      <Surface
        color="heroSurface"
        style={[
          styles.bubble,
          isReply ? styles.replyBubble : styles.firstBubble,
          isShort && styles.shortBubble,
        ]}>
        {children}
      </Surface>
      <Illustration name={illustration} size={isShort ? 72 : 108} />
    </Row>
  );
};

const BubbleHindi = ({item}) => (
  <HindiText
    allowFontScaling={false}
    color="onAccent"
    size={useLayout().isShort ? 22 : 28}>
    {item.hindi}
  </HindiText>
);

const BubbleCaption = ({children}) => (
  <AppText allowFontScaling={false} variant="bodyBold" color="onHeroSurface">
    {children}
  </AppText>
);

export const PhrasesArtwork = () => {
  const [, question, reply] = getCategoryItems(firstCategory.id);

  return (
    <>
      <SpeechBubble illustration="woman">
        <BubbleHindi item={question} />
        <BubbleCaption>{question.english}</BubbleCaption>
      </SpeechBubble>
      <SpeechBubble illustration="man" isReply>
        <BubbleHindi item={reply} />
        <BubbleCaption>{reply.english}</BubbleCaption>
      </SpeechBubble>
    </>
  );
};

export const RecordingArtwork = () => {
  const {peaks} = getMediaInfo(firstItem.audioKey);

  return (
    <>
      <SpeechBubble illustration="headphones">
        <BubbleHindi item={firstItem} />
        <Waveform peaks={peaks} color="blue" />
      </SpeechBubble>
      <SpeechBubble illustration="woman" isReply>
        <BubbleCaption>{firstItem.roman}</BubbleCaption>
        <Waveform peaks={peaks} color="red" />
      </SpeechBubble>
    </>
  );
};

export const CategoriesArtwork = () => {
  const {isShort} = useLayout();
  const [free, premium] = partition(
    allCategories,
    category => category.tier === 'free',
  );

  return chunk([...free, ...premium].slice(0, 9), 3).map(categories => (
    <Row key={categories[0].id} style={styles.tileRow}>
      {categories.map(category => (
        <View key={category.id}>
          <IllustrationTile
            name={category.iconKey}
            tint="heroSurface"
            size={isShort ? 60 : 88}
          />
          {category.tier === 'premium' && <LockBadge style={styles.lock} />}
        </View>
      ))}
    </Row>
  ));
};

const styles = StyleSheet.create({
  replyRow: {flexDirection: 'row-reverse'},
  bubble: {
    flex: 1,
    gap: 2,
    paddingHorizontal: 18,
    paddingVertical: 16,
    borderRadius: 24,
  },
  shortBubble: {paddingVertical: 10},
  firstBubble: {borderBottomRightRadius: radii.tight},
  replyBubble: {borderBottomLeftRadius: radii.tight},
  tileRow: {justifyContent: 'space-around'},
  lock: {position: 'absolute', top: -6, right: -6},
});
