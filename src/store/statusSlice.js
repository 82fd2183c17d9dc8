export const createStatusSlice = set => ({
  // 'loading', 'ready', 'failed' or 'unsupportedVersion'.
  loadStatus: 'loading',
  hasWriteError: false,
  isOnline: true,
  isForeground: true,
  // Time-dependent selectors read this instead of the clock, which keeps them pure.
  now: Date.now(),
  // `{message, action}` or null.
  toast: null,

  setLoadStatus: loadStatus => set({loadStatus}),

  setHasWriteError: hasWriteError => set({hasWriteError}),

  setIsOnline: isOnline => set({isOnline}),

  setIsForeground: isForeground => set({isForeground}),

  updateClock: () => set({now: Date.now()}),

  /** `action` is an optional `{label, onPress}`. */
  showToast: (message, action) => set({toast: {message, action}}),

  hideToast: () => set({toast: null}),
});
