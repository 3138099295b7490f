import type { Billing, BillingResult } from '../billing';

async function reportFailure(): Promise<BillingResult<never>> {
  return { ok: false, error: 'failed' };
}

/** The release app has no store binding, so the Store shows that purchases are not available. */
export const unavailableBilling: Billing = {
  getProducts: reportFailure,
  purchase: reportFailure,
  restore: reportFailure,
  currentEntitlements: reportFailure,
};
