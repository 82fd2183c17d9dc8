import {createStore} from 'zustand';
import {subscribeWithSelector} from 'zustand/middleware';
import {createEntitlementSlice} from './entitlementSlice';
import {createFavoritesSlice} from './favoritesSlice';
import {createMediaSlice} from './mediaSlice';
import {createPlaybackSlice} from './playbackSlice';
import {createQuizAttemptsSlice} from './quizAttemptsSlice';
import {createRecordingsSlice} from './recordingsSlice';
import {createReviewSlice} from './reviewSlice';
import {createSettingsSlice} from './settingsSlice';
import {createStatusSlice} from './statusSlice';

export const createAppStore = () =>
  createStore(
    subscribeWithSelector((set, get) => ({
      ...createEntitlementSlice(set),
      ...createFavoritesSlice(set, get),
      ...createMediaSlice(set),
      ...createPlaybackSlice(set),
      ...createQuizAttemptsSlice(set),
      ...createRecordingsSlice(set),
      ...createReviewSlice(set, get),
      ...createSettingsSlice(set),
      ...createStatusSlice(set),
    })),
  );
