import {requireOptionalNativeModule} from 'expo';

import {createBilling} from '../billing';

jest.mock('expo', () => ({requireOptionalNativeModule: jest.fn()}));

const METHOD_NAMES = ['getEntitlement', 'getPlans', 'purchase', 'restore'];

const createBillingWithModule = storeBilling => {
  requireOptionalNativeModule.mockImplementation(name =>
    name === 'StoreBilling' ? storeBilling : null,
  );
  return createBilling();
};

test.each(METHOD_NAMES)('%s is unavailable without the module', async name => {
  await expect(createBillingWithModule(null)[name]()).rejects.toMatchObject({
    code: 'unavailable',
  });
});

test.each(METHOD_NAMES)('%s returns the response of the module', async name => {
  const response = {productId: 'premium_yearly'};
  const billing = createBillingWithModule({[name]: async () => response});
  expect(await billing[name]()).toBe(response);
});

test('purchase passes productId to the module', async () => {
  const purchase = jest.fn();
  await createBillingWithModule({purchase}).purchase('premium_monthly');
  expect(purchase).toHaveBeenCalledWith('premium_monthly');
});

test('an undefined entitlement becomes null', async () => {
  const billing = createBillingWithModule({
    getEntitlement: async () => undefined,
  });
  expect(await billing.getEntitlement()).toBeNull();
});

test.each([
  ['cancelled', 'cancelled'],
  ['pending', 'pending'],
  ['ERR_NETWORK', 'unavailable'],
  [undefined, 'unavailable'],
])('native error code %s becomes %s', async (code, expectedCode) => {
  const purchase = () => Promise.reject(Object.assign(new Error(), {code}));
  await expect(
    createBillingWithModule({purchase}).purchase('id'),
  ).rejects.toMatchObject({code: expectedCode});
});
