import type { Niche } from './types';

const LEISURE_WEEK = [1.13, 0.99, 0.94, 0.93, 0.95, 0.98, 1.08];
const SERVICE_WEEK = [0.86, 1.12, 1.09, 1.06, 1.04, 0.97, 0.86];
const OFFICE_WEEK = [0.36, 1.28, 1.34, 1.32, 1.27, 1.1, 0.33];

function splitList(list: string): string[] {
  return list.split(/,\s+/);
}

export const HIKING: Niche = {
  subjects: splitList(`rain jacket, sleeping bag, trekking poles, hiking boots,
    camp stove, daypack, headlamp, down quilt, bivy sack, hiking pants, tarp,
    sleeping pad, fleece hoodie, wool socks, cook pot, hammock, camp chair,
    trail shoes, dry bag, puffy jacket, camp pillow, hiking gloves`),
  templates: splitList(`best *, * review, how to choose *, * for beginners,
    * for backpacking, * buying guide, * for thru hiking, * weight comparison`),
  modifierLists: [
    splitList('ultralight, budget, winter, packable, durable, summer'),
  ],
  directory: 'gear/',
  weekdayFactors: LEISURE_WEEK,
  peakMonth: 8,
};

export const COFFEE: Niche = {
  subjects: splitList(`pour over, french press, cold brew, moka pot, espresso,
    flat white, iced latte, cortado, turkish coffee, drip coffee, cappuccino`),
  templates: splitList(`* ratio, * grind size, how to make *, best beans for *,
    * at home, why is my * bitter, * caffeine`),
  modifierLists: [splitList('decaf, light roast, dark roast, strong')],
  directory: 'brew/',
  weekdayFactors: LEISURE_WEEK,
  peakMonth: 1,
};

export const BAKING: Niche = {
  subjects: splitList(`sourdough bread, focaccia, banana bread, cinnamon rolls,
    pizza dough, brioche, bagels, scones, rye bread, croissants, carrot cake,
    brownies, apple pie, shortbread, dinner rolls, lemon tart, flatbread`),
  templates: splitList(`* recipe, how to make *, * from scratch, * baking time,
    can you freeze *, how to store *, * in air fryer`),
  modifierLists: [splitList('easy, vegan, gluten free, overnight, spelt')],
  directory: 'recipes/',
  weekdayFactors: LEISURE_WEEK,
  peakMonth: 12,
};

export const DENTISTRY: Niche = {
  subjects: splitList(`teeth whitening, dental implants, root canal, veneers,
    clear aligners, wisdom tooth removal, dental crown, teeth cleaning,
    dentures, tooth filling, dental bridge, gum treatment, braces`),
  templates: splitList(`* cost, * near me, * before and after, * aftercare,
    * payment plan, does insurance cover *, * appointment`),
  modifierLists: [splitList('affordable, same day, private, painless')],
  directory: 'treatments/',
  weekdayFactors: SERVICE_WEEK,
  peakMonth: 3,
};

export const TEXTILES: Niche = {
  subjects: splitList(`duvet cover, throw blanket, curtains, tablecloth, rug,
    cushion cover, bed sheets, bath towels, napkins, quilt, pillowcases, apron,
    table runner, bedspread, bathrobe, tea towels, placemats, fitted sheet,
    bath mat, baby blanket, hallway runner, shower curtain, floor cushion,
    roman blinds, sofa cover, picnic blanket, seat pads, wall hanging, pouf,
    bed skirt, crib sheet, beach towel, laundry bag, bolster, door curtain`),
  templates: splitList(`* sale, buy * online, best *, how to wash *, * sizes,
    luxury *, handmade *, * free shipping, * reviews, * ideas, * near me`),
  modifierLists: [
    splitList(`linen, wool, organic cotton, hemp, waffle, velvet, muslin,
      bamboo, striped, gingham, block print, herringbone`),
    splitList(`white, sage green, navy, oatmeal, terracotta, grey, mustard,
      blush, charcoal, olive, cream, rust, indigo, black, teal, lilac`),
  ],
  directory: 'shop/',
  weekdayFactors: LEISURE_WEEK,
  peakMonth: 11,
};

export const CYCLING: Niche = {
  subjects: splitList(`disc brakes, rear derailleur, chain, bottom bracket,
    tubeless tires, headset, cassette, brake pads, shift cable, wheel bearings,
    pedals, spokes, freehub`),
  templates: splitList(`how to replace *, * noise, * replacement cost,
    how to clean *, * tools, when to change *, * maintenance`),
  modifierLists: [splitList('road bike, mtb, gravel bike, ebike')],
  directory: 'repair/',
  weekdayFactors: LEISURE_WEEK,
  peakMonth: 6,
};

export const ACCOUNTING: Niche = {
  subjects: splitList(`invoice, balance sheet, expense report, purchase order,
    cash flow forecast, profit and loss statement, timesheet, credit note,
    mileage log, payslip, general ledger, budget, chart of accounts`),
  templates: splitList(`* template, * example, * software, free * generator,
    * for small business, * spreadsheet, * for freelancers`),
  modifierLists: [splitList('simple, monthly, construction, nonprofit')],
  directory: 'templates/',
  weekdayFactors: OFFICE_WEEK,
  peakMonth: 2,
};

export const GARDENING: Niche = {
  subjects: splitList(`tomatoes, lavender, basil, dahlias, strawberries, roses,
    garlic, hydrangeas, chillies, tulips, rosemary, sweet peas, ferns, mint`),
  templates: splitList(`how to grow *, when to plant *, * in pots, pruning *,
    best soil for *, * leaves turning yellow, how often to water *`),
  modifierLists: [splitList('indoor, dwarf, wild, hardy')],
  directory: 'plants/',
  weekdayFactors: LEISURE_WEEK,
  peakMonth: 5,
};

export const TRAVEL: Niche = {
  subjects: splitList(`lisbon, kyoto, iceland, mexico city, crete, vienna, bali,
    marrakech, edinburgh, seoul, sicily, cape town, hanoi, porto, oslo, madeira,
    istanbul, montreal, prague, tasmania, seville, taipei, malta, krakow`),
  templates: splitList(`things to do in *, * itinerary, best time to visit *,
    where to stay in *, * with kids, * on a budget, * day trips, is * safe,
    * weather, * food guide, 3 days in *, * map, getting around *`),
  modifierLists: [],
  directory: 'destinations/',
  weekdayFactors: LEISURE_WEEK,
  peakMonth: 7,
};

export const GERMAN_BOOKS: Niche = {
  subjects: splitList(`krimis, kinderbücher, romane, hörbücher, kochbücher,
    biografien, sachbücher, reiseführer, thriller, comics, märchen`),
  templates: splitList(`* bestseller, * kaufen, * empfehlungen, * angebote,
    * neuerscheinungen, * zum verschenken`),
  modifierLists: [splitList('gebrauchte, englische, signierte')],
  directory: 'katalog/',
  weekdayFactors: LEISURE_WEEK,
  peakMonth: 12,
};
