import {useEffect, useState} from 'react';
import {useAppStore, useControllers} from '../../hooks/appContext';

const LOADING_RESULT = {status: 'loading', plans: []};

/** Loads the store's plans. `status` is 'loading', 'ready', 'empty' or 'unavailable'. */
export const usePlans = () => {
  const {entitlement} = useControllers();
  const isOnline = useAppStore(state => state.isOnline);
  const [retryCount, setRetryCount] = useState(0);
  const [result, setResult] = useState(LOADING_RESULT);

  useEffect(() => {
    let isCurrent = true;
    entitlement
      .getPlans()
      .then(plans => ({status: plans.length > 0 ? 'ready' : 'empty', plans}))
      .catch(() => ({status: 'unavailable', plans: []}))
      .then(nextResult => isCurrent && setResult(nextResult));
    return () => {
      isCurrent = false;
    };
  }, [entitlement, isOnline, retryCount]);

  const reloadPlans = () => {
    setResult(LOADING_RESULT);
    setRetryCount(retryCount + 1);
    entitlement.checkEntitlement();
  };

  return {...result, reloadPlans};
};
