import {createBrowserFiles} from './browserFiles';
import {ignoreAudioRejections} from './ignoreAudioRejections';

const systemSettings = {
  open: async () =>
    window.alert(
      'On a phone this opens the system settings. In a browser, use the site settings beside the address bar.',
    ),
};

/** Prepares the page, and returns stand-ins for the services a browser lacks. */
export const setUpBrowserPreview = () => {
  ignoreAudioRejections();
  return {
    files: createBrowserFiles(),
    mediaBaseUrl: `${window.location.origin}/media`,
    systemSettings,
  };
};
