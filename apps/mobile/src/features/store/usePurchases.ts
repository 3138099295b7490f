import { useMutation, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import { verifyReceipt } from '../../api/credits';
import type { Mutation } from '../../api/hookTypes';
import { invalidateQueries } from '../../api/queryKeys';
import { useUserId } from '../../api/session';
import { useServices } from '../../services';
import type { Product } from '../../services/billing';
import {
  purchaseProduct,
  restorePurchases,
  syncReceipts,
  type PurchaseContext,
  type StoreOutcome,
} from './purchases';

const PRODUCTS_KEY = ['products'];
const RECEIPT_SYNC_KEY = ['receiptSync'];
const RESEND_INTERVAL_MS = 30_000;

function usePurchaseContext(): PurchaseContext {
  const { billing, storage } = useServices();
  const client = useQueryClient();
  const userId = useUserId();
  return { billing, storage, userId, verifyReceipt: (payload) => verifyReceipt(client, payload) };
}

/** `data` is empty when the platform's store offers nothing. */
export function useProducts(): UseQueryResult<Product[]> {
  const { billing } = useServices();
  return useQuery({
    queryKey: PRODUCTS_KEY,
    queryFn: async () => {
      const result = await billing.getProducts();
      return result.ok ? result.value : [];
    },
    staleTime: 0,
  });
}

/**
 * Sends receipts at launch, on reconnect, on return to the foreground, and at intervals while any
 * is unsent. `data` is the count of unsent receipts.
 */
export function useReceiptSync(): UseQueryResult<number> {
  const context = usePurchaseContext();
  return useQuery({
    queryKey: RECEIPT_SYNC_KEY,
    queryFn: () => syncReceipts(context),
    staleTime: 0,
    refetchInterval: ({ state }) => (state.data ? RESEND_INTERVAL_MS : false),
  });
}

export function usePurchase(): Mutation<StoreOutcome, Product> {
  const context = usePurchaseContext();
  const client = useQueryClient();
  return useMutation({
    mutationFn: (product) => purchaseProduct(context, product),
    onSuccess: ({ kind }) => {
      if (kind === 'unsent') {
        invalidateQueries(client, RECEIPT_SYNC_KEY);
      } else if (kind === 'failed') {
        invalidateQueries(client, PRODUCTS_KEY);
      }
    },
  });
}

export function useRestore(): Mutation<StoreOutcome> {
  const context = usePurchaseContext();
  const client = useQueryClient();
  return useMutation({
    mutationFn: () => restorePurchases(context),
    onSuccess: () => invalidateQueries(client, RECEIPT_SYNC_KEY),
  });
}
