import * as Iap from 'expo-iap';
import { nativeBilling } from './nativeBilling';

jest.mock('expo-iap', () => ({
  initConnection: jest.fn(),
  getPendingTransactionsIOS: jest.fn(),
  getAvailablePurchases: jest.fn(),
}));

it('gives an unfinished App Store purchase its signed transaction as the token', async () => {
  const purchase = { productId: 'live_minutes_10', purchaseState: 'purchased' };
  Iap.getPendingTransactionsIOS.mockResolvedValue([{ ...purchase, id: '2', purchaseToken: '2' }]);
  Iap.getAvailablePurchases.mockResolvedValue([
    { ...purchase, id: '1', purchaseToken: 'signed-1' },
    { ...purchase, id: '2', purchaseToken: 'signed-2' },
  ]);

  expect(await nativeBilling.listUnfinishedPurchases()).toMatchObject([
    { receipt: { store: 'app-store', kind: 'consumable', token: 'signed-2' } },
  ]);
});
