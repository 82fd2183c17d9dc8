import {StyleSheet, View} from 'react-native';
import {firstItem, getCategory, getItem} from '../../catalog';
import AppText from '../../components/AppText';
import HeroCard from '../../components/HeroCard';
import HindiText from '../../components/HindiText';
import Icon from '../../components/Icon';
import Surface from '../../components/Surface';
import Touchable from '../../components/Touchable';
import {useIsLocked, useOpenRoute} from '../../hooks/useAccess';
import {useSetting} from '../../hooks/useSetting';
import {useSpeakerForm} from '../../hooks/useSpeakerForm';

const ContinueCard = () => {
  const openRoute = useOpenRoute();
  const [lastItemId] = useSetting('lastItemId');
  const lastItem = getItem(lastItemId);
  const item = lastItem ?? firstItem;
  const form = useSpeakerForm(item);
  const isLocked = useIsLocked(item);
  const title = `${lastItem ? 'Continue' : 'Start here'} · ${getCategory(item.categoryId).name}`;

  return (
    <Touchable
      aria-label={`${title}, ${item.english}${isLocked ? ', locked' : ''}`}
      onPress={() => openRoute('ItemDetail', {itemId: item.id})}>
      <HeroCard style={styles.card}>
        <View style={styles.text}>
          <AppText variant="captionBold" color="onAccent">
            {title}
          </AppText>
          {!isLocked && (
            <HindiText size={24} color="onAccent">
              {form.hindi}
            </HindiText>
          )}
          <AppText variant={isLocked ? 'heading' : 'callout'} color="onAccent">
            {item.english}
          </AppText>
        </View>
        <Surface color="heroSurface" style={styles.arrow}>
          <Icon
            name={isLocked ? 'lock-closed' : 'arrow-forward'}
            size={24}
            color="onHeroSurface"
          />
        </Surface>
      </HeroCard>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  card: {
    minHeight: 108,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 14,
  },
  text: {flex: 1, gap: 2},
  arrow: {
    width: 52,
    height: 52,
    borderRadius: 26,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

export default ContinueCard;
