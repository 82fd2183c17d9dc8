import {getCategory} from '../../catalog';
import ItemsMediaNotice from '../../components/ItemsMediaNotice';
import MessageScreen from '../../components/MessageScreen';
import Screen from '../../components/Screen';
import ScreenBody from '../../components/ScreenBody';
import ScreenHeader from '../../components/ScreenHeader';
import {FAVORITES_ID, getItemSetName} from '../../domain/itemSets';
import {
  getQuizTypesForKind,
  MIN_QUIZ_ITEM_COUNT,
  QuizType,
} from '../../domain/quizTypes';
import {useFirstCategoryAction} from '../../hooks/useFirstCategoryAction';
import {useItemSet} from '../../hooks/useItemSet';
import PracticeHero from './PracticeHero';
import QuizTypeCard from './QuizTypeCard';
import {useQuizPrefetch} from './useQuizPrefetch';

const getQuizTypes = categoryId =>
  categoryId === FAVORITES_ID
    ? Object.values(QuizType)
    : getQuizTypesForKind(getCategory(categoryId).kind);

const PracticeScreen = ({route}) => {
  const {categoryId} = route.params;
  const items = useItemSet(categoryId);
  const firstCategoryAction = useFirstCategoryAction();
  const header = <ScreenHeader title={getItemSetName(categoryId)} />;
  useQuizPrefetch(items);

  if (items.length < MIN_QUIZ_ITEM_COUNT) {
    return (
      <MessageScreen
        header={header}
        illustration="glowing_star"
        title="A few more stars"
        message={`Save at least ${MIN_QUIZ_ITEM_COUNT} items to practice.`}
        action={firstCategoryAction}
      />
    );
  }

  return (
    <Screen>
      {header}
      <ScreenBody>
        <PracticeHero categoryId={categoryId} />
        <ItemsMediaNotice items={items} />
        {getQuizTypes(categoryId).map(quizType => (
          <QuizTypeCard key={quizType} quiz={{categoryId, quizType}} />
        ))}
      </ScreenBody>
    </Screen>
  );
};

export default PracticeScreen;
