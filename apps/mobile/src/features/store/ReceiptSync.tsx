import { useReceiptSync } from './usePurchases';

/** Keeps receipts flowing to the server while the Store is closed. Mount it once, signed in. */
export function ReceiptSync(): null {
  useReceiptSync();
  return null;
}
