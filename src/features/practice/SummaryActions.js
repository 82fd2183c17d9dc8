import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import Button from '../../components/Button';
import Row from '../../components/Row';
import ScreenFooter from '../../components/ScreenFooter';
import TapGuard from '../../components/TapGuard';
import {useAppStore} from '../../hooks/appContext';
import {useAccessibleItems, useOpenRoute} from '../../hooks/useAccess';
import {useQuizAvailability} from './useQuizAvailability';

const FavoriteAllButton = ({items}) => {
  const addFavorites = useAppStore(state => state.addFavorites);
  const areAllSaved = useAppStore(state =>
    items.every(item => item.id in state.favorites),
  );

  return areAllSaved ? (
    <Button disabled icon="checkmark" label="Saved to Favorites" />
  ) : (
    <Button
      icon="star"
      label="Favorite all missed"
      variant="accent"
      onPress={() => addFavorites(items)}
    />
  );
};

const SummaryActions = ({quiz, missedItems, onRestart}) => {
  const navigation = useNavigation();
  const openRoute = useOpenRoute();
  const accessibleItems = useAccessibleItems(missedItems);
  const {isLocked, disabledReason} = useQuizAvailability(quiz);
  const hasMisses = accessibleItems.length > 0;

  return (
    <TapGuard>
      <ScreenFooter>
        {hasMisses && <FavoriteAllButton items={accessibleItems} />}
        <Row gap={10}>
          <Button
            label="Try again"
            variant={hasMisses ? 'text' : 'secondary'}
            disabled={disabledReason !== null}
            onPress={isLocked ? () => openRoute('Quiz', quiz) : onRestart}
            style={styles.action}
          />
          <Button
            label="Done"
            variant={hasMisses ? 'text' : 'primary'}
            onPress={() => navigation.goBack()}
            style={styles.action}
          />
        </Row>
      </ScreenFooter>
    </TapGuard>
  );
};

const styles = StyleSheet.create({
  action: {flex: 1},
});

export default SummaryActions;
