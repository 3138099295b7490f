import { isApiError } from '../../api/errors';
import type { Credits } from '../../api/types';
import type { KeyValueStorage } from '../../services';
import type { Billing, BillingError, Product, Receipt } from '../../services/billing';
import { listUnsentReceipts, removeUnsentReceipt, saveUnsentReceipt } from './receiptStorage';

export interface PurchaseContext {
  billing: Billing;
  storage: KeyValueStorage;
  userId: string;
  verifyReceipt(payload: string): Promise<Credits>;
}

type SendResult =
  { kind: 'granted'; credits: Credits } | { kind: 'invalid' | 'otherAccount' | 'unsent' };

export type StoreOutcome =
  | { kind: 'purchased' | 'restored'; credits: Credits }
  | { kind: BillingError | 'expired' | 'invalid' | 'otherAccount' | 'unsent' }
  | { kind: 'nothingToRestore' | 'restoreFailed' };

type SendableReceipt = Pick<Receipt, 'transactionId' | 'payload'>;

async function requestGrant(context: PurchaseContext, payload: string): Promise<SendResult> {
  try {
    return { kind: 'granted', credits: await context.verifyReceipt(payload) };
  } catch (error) {
    if (isApiError(error, 'receipt_used')) {
      return { kind: 'otherAccount' };
    }
    return { kind: isApiError(error, 'receipt_invalid') ? 'invalid' : 'unsent' };
  }
}

/** A stored receipt is removed only once the server has granted or refused it. */
async function sendReceipt(
  context: PurchaseContext,
  receipt: SendableReceipt,
): Promise<SendResult> {
  const result = await requestGrant(context, receipt.payload);
  if (result.kind !== 'unsent') {
    await removeUnsentReceipt(context.storage, receipt.transactionId);
  }
  return result;
}

/** Sends this account's stored receipts and `storeReceipts`, except another account's unsent ones. */
async function sendReceipts(
  context: PurchaseContext,
  storeReceipts: Receipt[],
): Promise<SendResult[]> {
  const stored = await listUnsentReceipts(context.storage);
  const storedIds = new Set(stored.map(({ transactionId }) => transactionId));
  const receipts: SendableReceipt[] = [
    ...stored.filter(({ userId }) => userId === context.userId),
    ...storeReceipts.filter(({ transactionId }) => !storedIds.has(transactionId)),
  ];
  const results: SendResult[] = [];
  for (const receipt of receipts) {
    results.push(await sendReceipt(context, receipt));
  }
  return results;
}

export async function purchaseProduct(
  context: PurchaseContext,
  product: Product,
): Promise<StoreOutcome> {
  const purchase = await context.billing.purchase(product.id);
  if (!purchase.ok) {
    return { kind: purchase.error };
  }
  // A full device must not keep a paid receipt from the server.
  await saveUnsentReceipt(context.storage, context.userId, purchase.value).catch(() => undefined);
  const result = await sendReceipt(context, purchase.value);
  if (result.kind !== 'granted') {
    return result;
  }
  const hasExpired = product.renewalPeriod !== null && result.credits.entitlement.plan === 'none';
  return hasExpired ? { kind: 'expired' } : { kind: 'purchased', credits: result.credits };
}

export async function restorePurchases(context: PurchaseContext): Promise<StoreOutcome> {
  const restored = await context.billing.restore();
  if (!restored.ok) {
    return { kind: restored.error === 'cancelled' ? 'cancelled' : 'restoreFailed' };
  }
  const results = await sendReceipts(context, restored.value);
  if (results.some(({ kind }) => kind === 'unsent')) {
    return { kind: 'restoreFailed' };
  }
  const lastGrant = results.filter((result) => result.kind === 'granted').pop();
  if (lastGrant) {
    return { kind: 'restored', credits: lastGrant.credits };
  }
  return results.find((result) => result.kind !== 'granted') ?? { kind: 'nothingToRestore' };
}

/** Sends stored receipts, renewals and approved purchases. Returns the count that stays stored. */
export async function syncReceipts(context: PurchaseContext): Promise<number> {
  const entitlements = await context.billing.currentEntitlements();
  await sendReceipts(context, entitlements.ok ? entitlements.value : []);
  const stored = await listUnsentReceipts(context.storage);
  return stored.filter(({ userId }) => userId === context.userId).length;
}
