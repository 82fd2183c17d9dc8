/**
 * One call to play or speak. `promise` resolves with the first outcome given to
 * `settle`: 'finished', 'cancelled' or 'failed'. `onSettle` runs once, so a
 * late callback cannot stop the audio of a newer request.
 */
export const createPlaybackRequest = onSettle => {
  let resolveOutcome;
  let timeoutId;

  const request = {
    isPending: true,
    promise: new Promise(resolve => {
      resolveOutcome = resolve;
    }),
    settle: outcome => {
      if (request.isPending) {
        request.isPending = false;
        clearTimeout(timeoutId);
        resolveOutcome(outcome);
        onSettle();
      }
    },
    /** Replaces the previous timeout. */
    settleAfter: (timeoutMs, outcome) => {
      clearTimeout(timeoutId);
      timeoutId = setTimeout(() => request.settle(outcome), timeoutMs);
    },
  };
  return request;
};
