export const PREMIUM_PRODUCT_ID = 'premium_monthly';

/** The live seconds that each consumable product adds. */
export const MINUTE_PACK_SECONDS = { live_minutes_10: 600, live_minutes_30: 1800 } as const;

type MinutePackId = keyof typeof MINUTE_PACK_SECONDS;

export const MINUTE_PACK_IDS = Object.keys(MINUTE_PACK_SECONDS) as MinutePackId[];

/** The ids under which both stores list the products. */
export const PRODUCT_IDS = [PREMIUM_PRODUCT_ID, ...MINUTE_PACK_IDS] as const;

export type ProductId = (typeof PRODUCT_IDS)[number];

export const PURCHASE_KINDS = ['subscription', 'consumable'] as const;

type PurchaseKind = (typeof PURCHASE_KINDS)[number];

export function getPurchaseKind(productId: string): PurchaseKind {
  return productId === PREMIUM_PRODUCT_ID ? 'subscription' : 'consumable';
}
