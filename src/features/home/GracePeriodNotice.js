import Banner from '../../components/Banner';
import {getGracePeriodEnd} from '../../domain/access';
import {formatDate} from '../../domain/format';
import {useAppStore} from '../../hooks/appContext';
import {selectPremiumStatus} from '../../store/entitlementSlice';

const GracePeriodNotice = () => {
  const status = useAppStore(selectPremiumStatus);
  const entitlement = useAppStore(state => state.entitlement);

  if (status !== 'expiring' && status !== 'unconfirmed') {
    return null;
  }

  const message =
    status === 'expiring'
      ? `Go online before ${formatDate(getGracePeriodEnd(entitlement))} to keep Premium unlocked.`
      : 'Premium is paused until you go online.';

  return <Banner icon="cloud-offline-outline" message={message} />;
};

export default GracePeriodNotice;
