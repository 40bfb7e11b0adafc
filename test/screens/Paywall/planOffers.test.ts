import type { Product } from '../../../src/platform/Billing';
import { createPlanOffers } from '../../../src/screens/Paywall/services/planOffers';

const MONTHLY: Product = {
  plan: 'monthly',
  displayPrice: '£5.00',
  price: 5,
  currency: 'GBP',
};
const YEARLY: Product = {
  plan: 'yearly',
  displayPrice: '£36.00',
  price: 36,
  currency: 'GBP',
};

it.each([
  ['cheaper than twelve months', [MONTHLY, YEARLY], '£3.00 a month · Save 40%'],
  [
    'as expensive as twelve months',
    [MONTHLY, { ...YEARLY, price: 60 }],
    '£5.00 a month',
  ],
  ['the only product', [YEARLY], '£3.00 a month'],
])('describes a yearly plan that is %s', (_description, products, expected) => {
  expect(createPlanOffers(products, 'en-GB')[0].description).toBe(expected);
});
