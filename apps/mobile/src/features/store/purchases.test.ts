import { createFakeBilling, type PurchaseOutcome } from '../../../dev/billing.fake';
import { buildCredits } from '../../../test/memoryFixtures';
import { createMemoryStorage } from '../../../test/services/devices';
import { ApiError } from '../../api/errors';
import { PRODUCT_IDS, type Product } from '../../services/billing';
import { unavailableBilling } from '../../services/native/billing';
import { purchaseProduct, restorePurchases, syncReceipts } from './purchases';

const YEARLY: Product = { id: PRODUCT_IDS.yearly, price: '€39.99', renewalPeriod: 'year' };
const YEARLY_CREDITS = buildCredits({ short: 303, long: 60, entitlement: { plan: 'yearly' } });

function createContext(outcome: PurchaseOutcome = 'success') {
  return {
    billing: createFakeBilling({ chooseOutcome: async () => outcome }),
    storage: createMemoryStorage(),
    userId: 'user-1',
    verifyReceipt: jest.fn(async (_payload: string) => YEARLY_CREDITS),
  };
}

test('a granted receipt is not kept', async () => {
  const context = createContext();

  const actual = await purchaseProduct(context, YEARLY);

  expect(actual).toEqual({ kind: 'purchased', credits: YEARLY_CREDITS });
  expect(await context.storage.getAllKeys()).toEqual([]);
});

test('a receipt is on disk before it is sent', async () => {
  const context = createContext();
  let storedKeys: string[] = [];
  context.verifyReceipt.mockImplementation(async () => {
    storedKeys = await context.storage.getAllKeys();
    return YEARLY_CREDITS;
  });

  await purchaseProduct(context, YEARLY);

  expect(storedKeys).toHaveLength(1);
});

test.each(['offline', 'internal', 'unauthenticated', 'rate_limited'] as const)(
  'a receipt that failed with %s is sent again without the store',
  async (code) => {
    const context = createContext();
    context.verifyReceipt.mockRejectedValueOnce(new ApiError(code));
    expect(await purchaseProduct(context, YEARLY)).toEqual({ kind: 'unsent' });

    const unsentCount = await syncReceipts({ ...context, billing: unavailableBilling });

    expect(unsentCount).toBe(0);
    expect(context.verifyReceipt.mock.calls[1]).toEqual(context.verifyReceipt.mock.calls[0]);
  },
);

test.each([
  ['receipt_invalid', 'invalid'],
  ['receipt_used', 'otherAccount'],
] as const)('a receipt refused with %s is dropped', async (code, kind) => {
  const context = createContext();
  context.verifyReceipt.mockRejectedValue(new ApiError(code));

  expect(await purchaseProduct(context, YEARLY)).toEqual({ kind });
  expect(await context.storage.getAllKeys()).toEqual([]);
});

test('an unsent receipt is not granted to the next account on the device', async () => {
  const context = createContext();
  context.verifyReceipt.mockRejectedValueOnce(new ApiError('offline'));
  await purchaseProduct(context, YEARLY);
  const verifyReceipt = jest.fn();

  await syncReceipts({ ...context, userId: 'user-2', verifyReceipt });

  expect(verifyReceipt).not.toHaveBeenCalled();
});

test('a full device does not stop a receipt from being sent', async () => {
  const context = createContext();
  context.storage.setItem = () => Promise.reject(new Error('storage is full'));

  expect(await purchaseProduct(context, YEARLY)).toMatchObject({ kind: 'purchased' });
});

test.each(['cancelled', 'pending', 'failed'] as const)('%s sends no receipt', async (kind) => {
  const context = createContext(kind);

  expect(await purchaseProduct(context, YEARLY)).toEqual({ kind });
  expect(context.verifyReceipt).not.toHaveBeenCalled();
});

test('a restore without purchases says so', async () => {
  expect(await restorePurchases(createContext())).toEqual({ kind: 'nothingToRestore' });
});

test('a restore that cannot reach the server fails', async () => {
  const context = createContext();
  await context.billing.purchase(PRODUCT_IDS.yearly);
  context.verifyReceipt.mockRejectedValue(new ApiError('offline'));

  expect(await restorePurchases(context)).toEqual({ kind: 'restoreFailed' });
});
