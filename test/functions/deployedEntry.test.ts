import deployedFunctions from '../../functions/src';
import { createFunctions } from '../../functions/src/createFunctions';

test('exports every function of the factory and no other', () => {
  const factoryNames = Object.keys(createFunctions({ emailHashKey: { secrets: [] } }));
  expect(Object.keys(deployedFunctions).sort()).toEqual(factoryNames.sort());
});

test.each([
  ['a development receipt', 'local'],
  ['the unconfigured App Store', 'appStore'],
  ['the unconfigured Google Play', 'playStore'],
])('refuses %s', async (_name, store) => {
  const token = JSON.stringify({
    transactionId: '1',
    product: 'tripPass',
    storeAccountToken: '1',
    state: 'purchased',
  });
  const data = { receipt: { store, product: 'tripPass', token }, tripId: null };
  await expect(
    deployedFunctions.verifyPurchase.run({ auth: { uid: 'user-1', token: {} }, data }),
  ).rejects.toMatchObject({
    details: { code: 'purchasesUnavailable' },
  });
});
