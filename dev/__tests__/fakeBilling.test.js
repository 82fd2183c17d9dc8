import {createFakeBilling} from '../fakeBilling';

jest.useFakeTimers();

test('lists the yearly plan before the monthly plan', async () => {
  expect(await createFakeBilling().getPlans()).toMatchObject([
    {title: 'Yearly', price: '$19.99', period: 'year'},
    {title: 'Monthly', price: '$3.99', period: 'month'},
  ]);
});

test('lists no plans when hasPlans is false', async () => {
  expect(await createFakeBilling({hasPlans: false}).getPlans()).toEqual([]);
});

test('starts with no entitlement', async () => {
  expect(await createFakeBilling().getEntitlement()).toBeNull();
});

test('a purchase activates the purchased plan', async () => {
  const billing = createFakeBilling();
  const entitlement = await billing.purchase('premium_monthly');
  expect(entitlement.productId).toBe('premium_monthly');
  expect(Date.parse(entitlement.expiresAt)).toBeGreaterThan(Date.now());
  expect(await billing.restore()).toEqual(entitlement);
});

test('an unknown productId is unavailable', async () => {
  await expect(createFakeBilling().purchase('unknown')).rejects.toMatchObject({
    code: 'unavailable',
  });
});

test('an expired entitlement has expiresAt in the past', async () => {
  const {expiresAt} = await createFakeBilling({
    entitlement: 'expired',
  }).getEntitlement();
  expect(Date.parse(expiresAt)).toBeLessThan(Date.now());
});

test('an expired entitlement cannot be restored', async () => {
  expect(
    await createFakeBilling({entitlement: 'expired'}).restore(),
  ).toBeNull();
});

test.each(['getEntitlement', 'getPlans', 'purchase', 'restore'])(
  'an unavailable store rejects %s',
  async methodName => {
    const billing = createFakeBilling({outcome: 'unavailable'});
    await expect(billing[methodName]('premium_yearly')).rejects.toMatchObject({
      code: 'unavailable',
    });
  },
);

test.each(['cancelled', 'pending'])(
  'a %s purchase grants nothing',
  async outcome => {
    const billing = createFakeBilling({outcome});
    await expect(billing.purchase('premium_yearly')).rejects.toMatchObject({
      code: outcome,
    });
    expect(await billing.getEntitlement()).toBeNull();
  },
);

test('a call resolves after delayMs', async () => {
  const handlePlans = jest.fn();
  createFakeBilling({delayMs: 2000}).getPlans().then(handlePlans);
  await jest.advanceTimersByTimeAsync(1999);
  expect(handlePlans).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(handlePlans).toHaveBeenCalled();
});

test('with storage, a purchase survives a reload', async () => {
  const values = new Map();
  const storage = {
    readValue: async key => values.get(key) ?? null,
    writeValue: async (key, text) => values.set(key, text),
  };
  await createFakeBilling({storage}).purchase('premium_monthly');
  expect([...values.keys()]).toEqual(['boliye-dev/billing']);
  expect(await createFakeBilling({storage}).getEntitlement()).toMatchObject({
    productId: 'premium_monthly',
  });
});
