export const PRODUCT_IDS = {
  yearly: 'app.yearpost.yearly',
  monthly: 'app.yearpost.monthly',
  single: 'app.yearpost.single',
} as const;

export type ProductKind = keyof typeof PRODUCT_IDS;
export type ProductId = (typeof PRODUCT_IDS)[ProductKind];

export interface Product {
  id: ProductId;
  /** Formatted by the store in the buyer's currency, such as "€39.99". */
  price: string;
  /** The interval of automatic renewal; null for a one-time purchase. */
  renewalPeriod: 'month' | 'year' | null;
}

export interface Receipt {
  productId: ProductId;
  transactionId: string;
  /** Opaque to the app; `POST /entitlements/verify` checks it. */
  payload: string;
}

export type BillingError = 'cancelled' | 'pending' | 'failed';
export type BillingResult<Value> = { ok: true; value: Value } | { ok: false; error: BillingError };

/** The platform's store. Methods report errors in the result and do not reject. */
export interface Billing {
  getProducts(): Promise<BillingResult<Product[]>>;
  purchase(productId: ProductId): Promise<BillingResult<Receipt>>;
  /** Returns every past purchase of the store account. It may show the store's sign-in. */
  restore(): Promise<BillingResult<Receipt[]>>;
  /** Returns renewals and approved pending purchases. It shows no prompt. */
  currentEntitlements(): Promise<BillingResult<Receipt[]>>;
}
