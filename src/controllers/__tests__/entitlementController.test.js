import {createPremiumEntitlement} from '../../../test/fixtures/storedData';
import {createTestServices} from '../../../test/standIns';
import {selectIsPremium} from '../../store/entitlementSlice';
import {
  advanceTime,
  restartApp,
  startControllers,
  startPremiumApp,
} from './controllerDriver';

const PRODUCT_ID = 'premium_yearly';
const DAY_MS = 24 * 60 * 60 * 1000;

const startFreeApp = options => startControllers(createTestServices(options));

const isPremium = app => selectIsPremium(app.getState());

describe('entitlement checks', () => {
  test('a launch finds a purchase made on another phone', async () => {
    const services = createTestServices();
    services.billing.setState({entitlement: 'active'});
    expect(isPremium(await startControllers(services))).toBe(true);
  });

  test('a reconnect checks again', async () => {
    const app = await startFreeApp({isOnline: false});
    app.services.billing.setState({entitlement: 'active'});
    app.services.network.setOnline(true);
    await advanceTime(0);
    expect(isPremium(app)).toBe(true);
  });

  test.each(['expired', 'none'])(
    'a result of %s on foreground revokes premium at once',
    async entitlement => {
      const app = await startPremiumApp();
      app.services.billing.setState({entitlement});
      app.services.appState.setForeground(true);
      await advanceTime(0);
      expect(isPremium(app)).toBe(false);
    },
  );

  test('a failed check leaves the cached entitlement unchanged', async () => {
    const entitlement = createPremiumEntitlement({checkedDaysAgo: 3});
    const app = await startPremiumApp({isOnline: false, entitlement});
    expect(app.getState().entitlement).toEqual(entitlement);
  });

  test.each([
    [7999, 'applied', false],
    [8001, 'discarded', true],
  ])('a revocation after %i ms is %s', async (delayMs, _, expected) => {
    const app = await startPremiumApp();
    app.services.billing.setState({entitlement: 'none', delayMs});
    app.entitlement.checkEntitlement();
    await advanceTime(delayMs);
    expect(isPremium(app)).toBe(expected);
  });

  test('a slow check cannot overwrite a newer check', async () => {
    const app = await startFreeApp();
    app.services.billing.setState({delayMs: 5000});
    app.entitlement.checkEntitlement();
    await advanceTime(0);
    app.services.billing.setState({entitlement: 'active', delayMs: 0});
    app.entitlement.checkEntitlement();
    await advanceTime(5000);
    expect(isPremium(app)).toBe(true);
  });

  test('a check that starts during a purchase cannot revoke it', async () => {
    const app = await startFreeApp();
    app.services.billing.setState({delayMs: 5000});
    app.entitlement.purchasePlan(PRODUCT_ID);
    await advanceTime(4000);
    app.services.appState.setForeground(true);
    await advanceTime(5000);
    expect(isPremium(app)).toBe(true);
  });

  test('the grace period ends while the app stays open', async () => {
    const app = await startPremiumApp({
      isOnline: false,
      entitlement: createPremiumEntitlement({checkedDaysAgo: 7}),
    });
    expect(isPremium(app)).toBe(true);
    await advanceTime(60000);
    expect(isPremium(app)).toBe(false);
  });

  test('the grace period ends while the app is in the background', async () => {
    const app = await startPremiumApp({isOnline: false});
    jest.setSystemTime(Date.now() + 8 * DAY_MS);
    app.services.appState.setForeground(true);
    expect(isPremium(app)).toBe(false);
  });
});

describe('transactions', () => {
  test('a purchase has no timeout', async () => {
    const app = await startFreeApp();
    app.services.billing.setState({delayMs: 120000});
    const outcome = app.entitlement.purchasePlan(PRODUCT_ID);
    await advanceTime(120000);
    expect(await outcome).toBe('success');
  });

  test('a purchase survives an offline restart', async () => {
    const app = await startFreeApp();
    app.entitlement.purchasePlan(PRODUCT_ID);
    await advanceTime(0);
    app.services.network.setOnline(false);
    expect(isPremium(await restartApp(app))).toBe(true);
  });

  test('a failed restore keeps premium', async () => {
    const app = await startPremiumApp({isOnline: false});
    expect(await app.entitlement.restorePurchases()).toBe('unavailable');
    expect(isPremium(app)).toBe(true);
  });

  test('a purchase succeeds while a slow restore finds no subscription', async () => {
    const app = await startFreeApp();
    app.services.billing.setState({delayMs: 5000});
    app.entitlement.restorePurchases();
    await advanceTime(0);
    app.services.billing.setState({delayMs: 0});
    const outcome = app.entitlement.purchasePlan(PRODUCT_ID);
    await advanceTime(5000);
    expect(await outcome).toBe('success');
    expect(isPremium(app)).toBe(true);
  });
});
