import { monthsInYear } from 'date-fns/constants';
import type { Product } from '../../../platform/Billing';
import { type Plan, PLAN_NAMES } from '../../../services/entitlement';

const DISPLAY_ORDER: Plan[] = ['yearly', 'monthly', 'lifetime'];

export interface PlanOffer {
  plan: Plan;
  name: string;
  description: string;
  price: string;
  renewalTerms: string;
}

function describeYearlyPlan(
  yearly: Product,
  products: Product[],
  locale: string,
): string {
  const pricePerMonth = yearly.price / monthsInYear;
  const currencyFormat = new Intl.NumberFormat(locale, {
    style: 'currency',
    currency: yearly.currency,
  });
  const description = `${currencyFormat.format(pricePerMonth)} a month`;
  const monthly = products.find(product => product.plan === 'monthly');
  const savedPercent = monthly
    ? Math.round(100 * (1 - pricePerMonth / monthly.price))
    : 0;
  return savedPercent > 0
    ? `${description} · Save ${savedPercent}%`
    : description;
}

function createOffer(
  product: Product,
  products: Product[],
  locale: string,
): PlanOffer {
  const { plan, displayPrice: price } = product;
  const offer = { plan, price, name: PLAN_NAMES[plan] };
  if (plan === 'lifetime') {
    return {
      ...offer,
      description: 'Pay once',
      renewalTerms: `One payment of ${price}. Nothing renews.`,
    };
  }
  return {
    ...offer,
    description:
      plan === 'yearly'
        ? describeYearlyPlan(product, products, locale)
        : 'Cancel any time',
    renewalTerms: `Renews ${plan} at ${price} until cancelled.`,
  };
}

export function createPlanOffers(
  products: Product[],
  locale: string,
): PlanOffer[] {
  return DISPLAY_ORDER.flatMap(plan =>
    products.filter(product => product.plan === plan),
  ).map(product => createOffer(product, products, locale));
}
