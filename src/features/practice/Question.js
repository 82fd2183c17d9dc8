import {useState} from 'react';
import {StyleSheet} from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import ScreenBody from '../../components/ScreenBody';
import ScreenFooter from '../../components/ScreenFooter';
import TapGuard from '../../components/TapGuard';
import {areTilesCorrect} from '../../domain/quizTiles';
import FeedbackPanel from './FeedbackPanel';
import OptionList from './OptionList';
import Prompt from './Prompt';
import {QUIZ_TYPE_INFO} from './quizTypeInfo';
import TileBoard from './TileBoard';

const Question = ({quizType, question, answer, onAnswer, onContinue}) => {
  const [placedTiles, setPlacedTiles] = useState([]);
  const [hasAudioError, setHasAudioError] = useState(false);
  const isUnanswerable = hasAudioError && !answer;

  const answerControls = question.tiles ? (
    <TileBoard
      question={question}
      placedTiles={placedTiles}
      answer={answer}
      onChange={setPlacedTiles}
    />
  ) : (
    <OptionList
      quizType={quizType}
      question={question}
      answer={answer}
      onAnswer={onAnswer}
    />
  );

  return (
    <TapGuard style={styles.container}>
      <ScreenBody>
        <AppText role="heading" variant="heading">
          {QUIZ_TYPE_INFO[quizType].instruction}
        </AppText>
        <Prompt
          quizType={quizType}
          question={question}
          onAudioErrorChange={setHasAudioError}
        />
        {isUnanswerable ? (
          <EmptyState
            isSmall
            illustration="warning"
            title="No sound this time"
            message="Play it again, or skip it. It won’t count against you."
            action={{label: 'Skip question', onPress: onContinue}}
          />
        ) : (
          answerControls
        )}
      </ScreenBody>
      {question.tiles && !answer && !isUnanswerable && (
        <ScreenFooter>
          <Button
            label="Check"
            disabled={placedTiles.length < question.solution.length}
            onPress={() =>
              onAnswer({
                isCorrect: areTilesCorrect(placedTiles, question.solution),
              })
            }
          />
        </ScreenFooter>
      )}
      {answer && (
        <FeedbackPanel
          question={question}
          isCorrect={answer.isCorrect}
          onContinue={onContinue}
        />
      )}
    </TapGuard>
  );
};

const styles = StyleSheet.create({
  container: {flex: 1},
});

export default Question;
