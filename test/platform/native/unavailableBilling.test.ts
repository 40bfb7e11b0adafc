import { unavailableBilling } from '../../../src/platform/native/unavailableBilling';

test('offers no product', async () => {
  expect(await unavailableBilling.getProducts()).toEqual([]);
});

test('rejects a purchase', async () => {
  await expect(unavailableBilling.purchase('yearly')).rejects.toThrow(
    'plan yearly',
  );
});

test('restores nothing', async () => {
  expect(await unavailableBilling.restore()).toBeNull();
});
