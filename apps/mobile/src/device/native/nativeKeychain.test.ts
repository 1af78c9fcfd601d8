import { nativeKeychain } from './nativeKeychain';

jest.mock('expo-secure-store', () => ({
  getItem() {
    throw new Error('Could not decrypt the value');
  },
}));

it('treats an item that cannot be decrypted as missing', () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);

  expect(nativeKeychain.getItem('session')).toBeNull();
});
