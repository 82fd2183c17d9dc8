import {StyleSheet} from 'react-native';
import {getItem} from '../../catalog';
import AppText from '../../components/AppText';
import ItemList from '../../components/ItemList';
import MessageScreen from '../../components/MessageScreen';
import Screen from '../../components/Screen';
import ScreenBody from '../../components/ScreenBody';
import ScreenHeader from '../../components/ScreenHeader';
import ScoreHeader from './ScoreHeader';
import SummaryActions from './SummaryActions';

const QuizSummary = ({quiz, score, onRestart}) => {
  const missedItems = score.missedItemIds.map(getItem);

  if (score.total === 0) {
    return (
      <MessageScreen
        header={<ScreenHeader isModal />}
        illustration="warning"
        title="No score this time"
        message="The audio couldn’t be played, so nothing was counted."
      />
    );
  }

  return (
    <Screen>
      {missedItems.length === 0 ? (
        <ScreenBody style={styles.perfectScore}>
          <ScoreHeader score={score} />
          <AppText isCentered role="heading" variant="title">
            A perfect score
          </AppText>
          <AppText isCentered variant="body" color="textSecondary">
            Review will bring these back before you forget them.
          </AppText>
        </ScreenBody>
      ) : (
        <ItemList
          items={missedItems}
          listName="Missed"
          header={
            <>
              <ScoreHeader score={score} />
              <AppText role="heading" variant="bodyBold">
                {missedItems.length} to look at again
              </AppText>
            </>
          }
        />
      )}
      <SummaryActions
        quiz={quiz}
        missedItems={missedItems}
        onRestart={onRestart}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  perfectScore: {justifyContent: 'center'},
});

export default QuizSummary;
