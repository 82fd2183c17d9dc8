import {useNavigation} from '@react-navigation/native';
import {useCallback, useMemo} from 'react';
import {canAccess, filterAccessibleItems} from '../domain/access';
import {selectIsPremium} from '../store/entitlementSlice';
import {useAppStore, useGetState} from './appContext';

/** `target` is an item or a route's params. */
export const useIsLocked = target =>
  useAppStore(state => !canAccess(target, selectIsPremium(state)));

/** Returns a function that opens a route, or the Paywall if the route is locked. */
export const useOpenRoute = () => {
  const navigation = useNavigation();
  const getState = useGetState();

  return useCallback(
    (name, params) => {
      if (canAccess(params, selectIsPremium(getState()))) {
        navigation.navigate(name, params);
      } else {
        navigation.navigate('Paywall', {destination: {name, params}});
      }
    },
    [getState, navigation],
  );
};

export const useAccessibleItems = items => {
  const isPremium = useAppStore(selectIsPremium);
  return useMemo(
    () => filterAccessibleItems(items, isPremium),
    [isPremium, items],
  );
};
