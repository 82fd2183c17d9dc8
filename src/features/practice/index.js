export {default as PracticeScreen} from './PracticeScreen';
export {default as QuizScreen} from './QuizScreen';
