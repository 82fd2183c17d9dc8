import {filterAccessibleItems} from '../../domain/access';
import {getItemSet} from '../../domain/itemSets';
import {createQuestions} from '../../domain/quiz';
import {getRequiredMedium, MIN_QUIZ_ITEM_COUNT} from '../../domain/quizTypes';
import {getSpeakerForm} from '../../domain/spokenForm';
import {selectIsPremium} from '../../store/entitlementSlice';
import {
  isErrorStatus,
  selectAudioStatus,
  selectMediaStatus,
} from '../../store/mediaSlice';

const selectItemMediaStatus = (state, item, quizType) => {
  switch (getRequiredMedium(quizType)) {
    case 'audio':
      return selectAudioStatus(
        state,
        getSpeakerForm(item, state.settings.speakerGender).audioKey,
      );
    case 'image':
      return selectMediaStatus(state, item.imageKey);
    default:
      return 'ready';
  }
};

/** Returns 'ready' when enough `items` have their media, or else the status that prevents it. */
export const selectQuizMediaStatus = (state, items, quizType) => {
  let readyCount = 0;
  let errorStatus;
  for (const item of items) {
    const status = selectItemMediaStatus(state, item, quizType);
    if (status === 'ready' && ++readyCount === MIN_QUIZ_ITEM_COUNT) {
      return 'ready';
    }
    if (isErrorStatus(status)) {
      errorStatus ??= status;
    }
  }
  return errorStatus ?? 'downloading';
};

export const createQuestionsFromState = (state, {categoryId, quizType}) =>
  createQuestions({
    items: filterAccessibleItems(
      getItemSet(categoryId, state.favorites),
      selectIsPremium(state),
    ),
    quizType,
    speakerGender: state.settings.speakerGender,
    hasRequiredMedia: item =>
      selectItemMediaStatus(state, item, quizType) === 'ready',
    random: Math.random,
  });
