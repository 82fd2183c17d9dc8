import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {useAppStore, useControllers} from '../../hooks/appContext';
import {selectIsPremium} from '../../store/entitlementSlice';

/** Continues to `destination` once premium is active, and checks the entitlement on return. */
export const usePaywallExit = destination => {
  const navigation = useNavigation();
  const {entitlement} = useControllers();
  const isFocused = useIsFocused();
  const isPremium = useAppStore(selectIsPremium);
  const setIsDownloadOfferVisible = useAppStore(
    state => state.setIsDownloadOfferVisible,
  );

  useEffect(() => {
    if (!isPremium || !isFocused) {
      return;
    }
    setIsDownloadOfferVisible(true);
    if (destination) {
      navigation.popTo(destination.name, destination.params);
    } else {
      navigation.goBack();
    }
  }, [
    destination,
    isFocused,
    isPremium,
    navigation,
    setIsDownloadOfferVisible,
  ]);

  useEffect(
    () => () => {
      entitlement.checkEntitlement();
    },
    [entitlement],
  );
};
