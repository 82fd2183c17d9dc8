import {once} from 'es-toolkit';
import {NotificationFeedbackType, notificationAsync} from 'expo-haptics';
import {useState} from 'react';
import {scoreAnswers} from '../../domain/quiz';
import {useControllers, useGetState} from '../../hooks/appContext';
import {selectAudioStatus} from '../../store/mediaSlice';
import {createQuestionsFromState} from './quizState';

/** Runs the quiz `{categoryId, quizType}`. `question` is undefined once it has finished. */
export const useQuizSession = quiz => {
  const getState = useGetState();
  const {playback} = useControllers();
  // `answers` is keyed by question index. A skipped question has no entry.
  const createSession = () => ({
    questions: createQuestionsFromState(getState(), quiz),
    index: 0,
    answers: {},
  });
  const [session, setSession] = useState(createSession);
  const {questions, index, answers} = session;
  const question = questions[index];
  const score = scoreAnswers(Object.values(answers));

  /** `result` is `{isCorrect}`, with the chosen `optionId` for a multiple-choice question. */
  const submitAnswer = result => {
    setSession({
      ...session,
      answers: {...answers, [index]: {item: question.item, ...result}},
    });
    getState().gradeItem(question.item, result.isCorrect);
    notificationAsync(
      result.isCorrect
        ? NotificationFeedbackType.Success
        : NotificationFeedbackType.Error,
    );
    if (selectAudioStatus(getState(), question.form.audioKey) === 'ready') {
      playback.playGuide(question.form);
    }
  };

  const advanceQuestion = () => {
    playback.stopPlayback();
    setSession({...session, index: index + 1});
    if (index === questions.length - 1 && score.total > 0) {
      getState().saveQuizAttempt({...quiz, ...score});
    }
  };

  return {
    question,
    index,
    questionCount: questions.length,
    answer: answers[index],
    score,
    // `once` drops a second tap that arrives before the next render.
    submitAnswer: once(submitAnswer),
    advanceQuestion: once(advanceQuestion),
    restartQuiz: () => setSession(createSession()),
  };
};
