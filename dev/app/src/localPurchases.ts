import type { Purchases } from '@rootling/mobile/interfaces';

/** Charges nothing. The dev server's purchase verifier plays the store, and remembers who has bought. */
export function createLocalPurchases(): Purchases {
  return {
    getStatus: () => Promise.resolve({ isPurchased: false, price: '$0.00' }),
    purchase: () => Promise.resolve('dev-stand-in:purchase'),
    restore: () => Promise.resolve('dev-stand-in:restore'),
  };
}
