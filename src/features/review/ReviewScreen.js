import {useState} from 'react';
import ProgressHeader from '../../components/ProgressHeader';
import Screen from '../../components/Screen';
import {useAppStore, useControllers} from '../../hooks/appContext';
import {useAccessibleItems} from '../../hooks/useAccess';
import {useReviewQueue} from '../../hooks/useReviewQueue';
import ReviewCard from './ReviewCard';
import ReviewStatus from './ReviewStatus';

const createSession = items => ({
  pendingItems: items,
  reviewedCount: 0,
  correctCount: 0,
});

const ReviewScreen = () => {
  const {stopAudio} = useControllers();
  const gradeItem = useAppStore(state => state.gradeItem);
  const queue = useReviewQueue();
  const [session, setSession] = useState(() => createSession(queue));
  // Premium can lapse during a session.
  const [item, ...laterItems] = useAccessibleItems(session.pendingItems);

  if (!item) {
    return (
      <ReviewStatus
        session={session}
        readyCount={queue.length}
        onStart={() => setSession(createSession(queue))}
      />
    );
  }

  const handleGrade = isCorrect => {
    stopAudio();
    gradeItem(item, isCorrect);
    setSession({
      pendingItems: laterItems,
      reviewedCount: session.reviewedCount + 1,
      correctCount: session.correctCount + (isCorrect ? 1 : 0),
    });
  };

  return (
    <Screen hasBottomInset={false}>
      <ProgressHeader
        index={session.reviewedCount}
        count={session.reviewedCount + 1 + laterItems.length}
      />
      <ReviewCard key={item.id} item={item} onGrade={handleGrade} />
    </Screen>
  );
};

export default ReviewScreen;
