import type { PurchaseVerifier } from '@rootling/api';

/** Plays the app store for the receipts of the dev app. It forgets purchases when the server stops. */
export function createLocalPurchaseVerifier(): PurchaseVerifier {
  const buyerUids = new Set<string>();
  return {
    verifyReceipt(uid, receipt) {
      if (receipt === 'dev-stand-in:purchase') buyerUids.add(uid);
      return Promise.resolve(receipt.startsWith('dev-stand-in:') && buyerUids.has(uid));
    },
  };
}
