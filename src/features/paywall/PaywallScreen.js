import {useState} from 'react';
import Screen from '../../components/Screen';
import ScreenBody from '../../components/ScreenBody';
import ScreenHeader from '../../components/ScreenHeader';
import Benefits from './Benefits';
import PaywallHero from './PaywallHero';
import PlanList from './PlanList';
import PurchaseFooter from './PurchaseFooter';
import {usePaywallExit} from './usePaywallExit';
import {usePlans} from './usePlans';

const PaywallScreen = ({route}) => {
  const destination = route.params?.destination;
  const {status, plans, reloadPlans} = usePlans();
  const [selectedIndex, setSelectedIndex] = useState(0);
  usePaywallExit(destination);

  return (
    <Screen>
      <ScreenHeader isModal />
      <ScreenBody>
        <PaywallHero target={destination?.params ?? {}} />
        <Benefits />
        <PlanList
          status={status}
          plans={plans}
          selectedIndex={selectedIndex}
          onSelect={setSelectedIndex}
        />
      </ScreenBody>
      <PurchaseFooter
        status={status}
        plan={plans[selectedIndex]}
        onRetry={reloadPlans}
      />
    </Screen>
  );
};

export default PaywallScreen;
