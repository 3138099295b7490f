import { v4 as uuid } from 'uuid';

import {
  PRODUCT_IDS,
  type Billing,
  type BillingResult,
  type Product,
  type ProductId,
  type Receipt,
} from '../src/services/billing';

const PRODUCTS: Product[] = [
  { id: PRODUCT_IDS.yearly, price: '€39.99', renewalPeriod: 'year' },
  { id: PRODUCT_IDS.monthly, price: '€4.99', renewalPeriod: 'month' },
  { id: PRODUCT_IDS.single, price: '€2.99', renewalPeriod: null },
];

/**
 * `pending`: the purchase is approved later, and `currentEntitlements` then returns it.
 * `renewal`: the purchase succeeds, and `currentEntitlements` then returns its next period.
 * `expired`: the receipt is for a plan whose period has ended.
 * `unavailable`: this call and every later one fail, as in the release app.
 */
export type PurchaseOutcome =
  'success' | 'cancelled' | 'pending' | 'failed' | 'renewal' | 'expired' | 'unavailable';

export interface FakeBillingOptions {
  /** Plays the store's payment sheet. Every purchase succeeds without it. */
  chooseOutcome?(product: Product): Promise<PurchaseOutcome>;
}

/** The payload has the format that the dev server's receipt verifier accepts. */
function createReceipt(productId: ProductId, { isExpired = false } = {}): Receipt {
  const transactionId = uuid();
  const payload = `dev:${productId}:${transactionId}${isExpired ? ':expired' : ''}`;
  return { productId, transactionId, payload };
}

export function createFakeBilling({ chooseOutcome }: FakeBillingOptions = {}): Billing {
  const receipts: Receipt[] = [];
  let isAvailable = true;

  function createResult<Value>(value: Value): BillingResult<Value> {
    return isAvailable ? { ok: true, value } : { ok: false, error: 'failed' };
  }

  async function purchase(productId: ProductId): Promise<BillingResult<Receipt>> {
    const product = PRODUCTS.find(({ id }) => id === productId);
    const outcome = product ? ((await chooseOutcome?.(product)) ?? 'success') : 'failed';
    if (outcome === 'unavailable') {
      isAvailable = false;
      return { ok: false, error: 'failed' };
    }
    if (outcome === 'cancelled' || outcome === 'failed') {
      return { ok: false, error: outcome };
    }
    const receipt = createReceipt(productId, { isExpired: outcome === 'expired' });
    receipts.push(receipt);
    if (outcome === 'renewal') {
      receipts.push(createReceipt(productId));
    }
    return outcome === 'pending' ? { ok: false, error: outcome } : createResult(receipt);
  }

  return {
    getProducts: async () => createResult(PRODUCTS),
    purchase,
    restore: async () => createResult([...receipts]),
    currentEntitlements: async () => createResult([...receipts]),
  };
}
