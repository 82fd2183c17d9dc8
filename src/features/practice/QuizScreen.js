import ProgressHeader from '../../components/ProgressHeader';
import Screen from '../../components/Screen';
import ExitConfirmation from './ExitConfirmation';
import Question from './Question';
import QuizSummary from './QuizSummary';
import {useQuizSession} from './useQuizSession';

const QuizScreen = ({route: {params: quiz}}) => {
  const {
    question,
    index,
    questionCount,
    answer,
    score,
    submitAnswer,
    advanceQuestion,
    restartQuiz,
  } = useQuizSession(quiz);

  if (!question) {
    return <QuizSummary quiz={quiz} score={score} onRestart={restartQuiz} />;
  }

  return (
    <Screen hasBottomInset={!answer}>
      <ProgressHeader index={index} count={questionCount} />
      <Question
        key={index}
        quizType={quiz.quizType}
        question={question}
        answer={answer}
        onAnswer={submitAnswer}
        onContinue={advanceQuestion}
      />
      <ExitConfirmation />
    </Screen>
  );
};

export default QuizScreen;
