import {getSpeakerForm} from '../domain/spokenForm';
import {useAppStore} from './appContext';

/** Returns the form of `item` that follows the "I speak as" setting. */
export const useSpeakerForm = item =>
  useAppStore(state => getSpeakerForm(item, state.settings.speakerGender));
