import { createRandom } from '../random';

type Category = 'FAST' | 'AVERAGE' | 'SLOW';

interface FieldMetric {
  percentile: number;
  distributions: { min: number; max?: number; proportion: number }[];
  category: Category;
}

export interface LoadingExperience {
  initial_url: string;
  id?: string;
  metrics?: Record<string, FieldMetric>;
  overall_category?: Category;
  origin_fallback?: true;
}

/** Key, upper edge of the fast bucket, and lower edge of the slow bucket. */
const FIELD_METRICS: [string, number, number][] = [
  ['LARGEST_CONTENTFUL_PAINT_MS', 2500, 4000],
  ['INTERACTION_TO_NEXT_PAINT', 200, 500],
  ['CUMULATIVE_LAYOUT_SHIFT_SCORE', 10, 25],
  ['FIRST_CONTENTFUL_PAINT_MS', 1800, 3000],
  ['EXPERIMENTAL_TIME_TO_FIRST_BYTE', 800, 1800],
];

/** Bucket proportions that put the 75th percentile in each category. */
const PROPORTIONS: Record<Category, [number, number, number]> = {
  FAST: [0.84, 0.11, 0.05],
  AVERAGE: [0.63, 0.26, 0.11],
  SLOW: [0.41, 0.27, 0.32],
};

const CATEGORIES_WORST_FIRST: Category[] = ['SLOW', 'AVERAGE', 'FAST'];

function getCategory(percentile: number, good: number, poor: number): Category {
  if (percentile > poor) {
    return 'SLOW';
  }
  return percentile > good ? 'AVERAGE' : 'FAST';
}

function createFieldMetric(
  percentile: number,
  good: number,
  poor: number,
): FieldMetric {
  const category = getCategory(percentile, good, poor);
  const [fast, average, slow] = PROPORTIONS[category];
  return {
    percentile,
    distributions: [
      { min: 0, max: good, proportion: fast },
      { min: good, max: poor, proportion: average },
      { min: poor, proportion: slow },
    ],
    category,
  };
}

/** `id` is the page or origin that the data describes. */
export function createLoadingExperience(
  id: string,
  pageUrl: string,
  seed: string,
): LoadingExperience {
  const random = createRandom(seed, id);
  const metrics = Object.fromEntries(
    FIELD_METRICS.map(([key, good, poor]) => [
      key,
      createFieldMetric(
        Math.round(good * (0.5 + 1.25 * random() ** 3)),
        good,
        poor,
      ),
    ]),
  );
  const categories = Object.values(metrics).map(metric => metric.category);
  return {
    id,
    metrics,
    overall_category: CATEGORIES_WORST_FIRST.find(category =>
      categories.includes(category),
    ),
    initial_url: pageUrl,
  };
}
