import {useNavigation} from '@react-navigation/native';
import Chevron from '../../components/Chevron';
import Spinner from '../../components/Spinner';
import {formatDate} from '../../domain/format';
import {useAppStore, useControllers} from '../../hooks/appContext';
import {useTransaction} from '../../hooks/useTransaction';
import {selectPremiumStatus} from '../../store/entitlementSlice';
import SettingsRow from './SettingsRow';
import SettingsSection from './SettingsSection';

const INACTIVE_TEXT = {
  free: {title: 'Get Premium', description: 'Every category and game'},
  unconfirmed: {
    title: 'Premium is paused',
    description: 'Connect to confirm your purchase',
  },
};

const StatusRow = () => {
  const navigation = useNavigation();
  const status = useAppStore(selectPremiumStatus);
  // The grace period can outlast `expiresAt`, and a past date would mislead.
  const futureExpiry = useAppStore(({entitlement, now}) =>
    Date.parse(entitlement.expiresAt) > now ? entitlement.expiresAt : null,
  );

  return status in INACTIVE_TEXT ? (
    <SettingsRow
      icon="ribbon-outline"
      {...INACTIVE_TEXT[status]}
      onPress={() => navigation.navigate('Paywall')}>
      <Chevron />
    </SettingsRow>
  ) : (
    <SettingsRow
      icon="ribbon-outline"
      title="Premium is active"
      description={futureExpiry && `Until ${formatDate(futureExpiry)}`}
    />
  );
};

const PremiumSection = () => {
  const {entitlement} = useControllers();
  const showToast = useAppStore(state => state.showToast);
  const [isRestoring, handleRestore] = useTransaction(
    entitlement.restorePurchases,
    showToast,
  );

  return (
    <SettingsSection title="Premium">
      <StatusRow />
      <SettingsRow
        icon="refresh-outline"
        title="Restore purchases"
        aria-busy={isRestoring}
        disabled={isRestoring}
        onPress={handleRestore}>
        {isRestoring && <Spinner />}
      </SettingsRow>
    </SettingsSection>
  );
};

export default PremiumSection;
