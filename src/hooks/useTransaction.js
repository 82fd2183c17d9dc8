import {useState} from 'react';

const OUTCOME_MESSAGES = {
  success: 'Premium is active.',
  cancelled: 'Purchase cancelled. You haven’t been charged.',
  pending:
    'Your purchase is waiting for approval. Premium unlocks when it goes through.',
  noSubscription: 'This store account has no Premium to restore.',
  unavailable: 'The store didn’t answer. Check your connection and try again.',
};

/**
 * Tracks a purchase or restore. `startTransaction` resolves to an outcome of
 * the entitlement controller, and `onMessage` receives its text.
 */
export const useTransaction = (startTransaction, onMessage) => {
  const [isRunning, setIsRunning] = useState(false);

  const runTransaction = async () => {
    setIsRunning(true);
    const outcome = await startTransaction();
    setIsRunning(false);
    onMessage(OUTCOME_MESSAGES[outcome]);
  };

  return [isRunning, runTransaction];
};
