// expo-audio's browser implementation drops two promises that the app cannot
// catch. Unhandled, each would cover the preview with the error overlay.
const IGNORED_MESSAGE_PATTERNS = [
  // HTMLMediaElement.play(), when a clip is cancelled or fails while loading.
  /The play\(\) request was interrupted/,
  /no supported source/,
  // The `forDuration` timer, which still calls stop() after a manual stop.
  /without initializing a MediaRecorder/,
];

const handleRejection = event => {
  const message = event.reason?.message ?? '';
  if (IGNORED_MESSAGE_PATTERNS.some(pattern => pattern.test(message))) {
    event.preventDefault();
    event.stopImmediatePropagation();
  }
};

export const ignoreAudioRejections = () =>
  window.addEventListener('unhandledrejection', handleRejection);
