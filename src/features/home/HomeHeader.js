import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import IconButton from '../../components/IconButton';
import Row from '../../components/Row';
import Touchable from '../../components/Touchable';
import {FAVORITES_ID} from '../../domain/itemSets';
import {useItemSet} from '../../hooks/useItemSet';
import {spacing} from '../../theme';

const HomeHeader = () => {
  const navigation = useNavigation();
  const favoriteCount = useItemSet(FAVORITES_ID).length;

  return (
    <Row gap={10} style={styles.header}>
      <AppText isCompact role="heading" variant="title" style={styles.title}>
        Boliye
      </AppText>
      <Touchable
        aria-label={`Favorites, ${favoriteCount} saved`}
        color="surface"
        hitSlop={2}
        onPress={() => navigation.navigate('Favorites')}
        style={styles.favoritesButton}>
        <Icon name="star" size={20} color="star" />
        <AppText isCompact variant="calloutBold">
          {favoriteCount}
        </AppText>
      </Touchable>
      <IconButton
        icon="settings-outline"
        label="Settings"
        onPress={() => navigation.navigate('Settings')}
      />
    </Row>
  );
};

const styles = StyleSheet.create({
  header: {paddingHorizontal: spacing.screen, paddingVertical: 8},
  title: {flex: 1},
  favoritesButton: {
    minHeight: 44,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: 22,
  },
});

export default HomeHeader;
