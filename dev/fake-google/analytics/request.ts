import { z } from 'zod';
import { createInvalidParameterReply } from '../http/apiErrors';
import { ReplyError } from '../http/reply';

const MAX_ROW_LIMIT = 25_000;
const MAX_EXPRESSION_LENGTH = 4096;
const SERIES_DIMENSIONS = [
  'query',
  'page',
  'country',
  'device',
  'searchAppearance',
] as const;

function normalizeEnum(value: unknown): string {
  return String(value).replaceAll('_', '').toLowerCase();
}

/** Accepts both of Google's spellings, such as `byPage` and `BY_PAGE`. */
function createEnumSchema<const Value extends string>(
  values: readonly Value[],
): z.ZodType<Value> {
  return z.preprocess(
    input =>
      values.find(value => normalizeEnum(value) === normalizeEnum(input)),
    z.literal(values),
  );
}

function createDateSchema(field: string): z.ZodType<string> {
  return z.iso.date({
    error: ({ input }) =>
      input === undefined
        ? `${field} field is required.`
        : `'${input}' is not a valid date string.`,
  });
}

const searchTypeSchema = createEnumSchema([
  'web',
  'image',
  'video',
  'news',
  'discover',
  'googleNews',
]);

const filterSchema = z.object({
  dimension: createEnumSchema(SERIES_DIMENSIONS),
  operator: createEnumSchema([
    'equals',
    'notEquals',
    'contains',
    'notContains',
    'includingRegex',
    'excludingRegex',
  ]).default('equals'),
  expression: z.string().max(MAX_EXPRESSION_LENGTH),
});

const requestSchema = z
  .object({
    startDate: createDateSchema('startDate'),
    endDate: createDateSchema('endDate'),
    dimensions: z
      .array(createEnumSchema([...SERIES_DIMENSIONS, 'date', 'hour']))
      .default([]),
    type: searchTypeSchema.optional(),
    searchType: searchTypeSchema.default('web'),
    dimensionFilterGroups: z
      .array(
        z.object({
          groupType: createEnumSchema(['and']).optional(),
          filters: z.array(filterSchema).default([]),
        }),
      )
      .default([]),
    aggregationType: createEnumSchema(['auto', 'byPage', 'byProperty']).default(
      'auto',
    ),
    rowLimit: z
      .int({
        error: ({ input }) => `'${input}' is not a valid row limit value`,
      })
      .min(1)
      .max(MAX_ROW_LIMIT)
      .default(1000),
    startRow: z.int().min(0).default(0),
    dataState: createEnumSchema(['final', 'all', 'hourly_all']).default(
      'final',
    ),
  })
  .transform(({ type, searchType, dimensionFilterGroups, ...fields }) => ({
    ...fields,
    searchType: type ?? searchType,
    filters: dimensionFilterGroups.flatMap(group => group.filters),
  }));

export type SearchType = z.output<typeof searchTypeSchema>;
export type Filter = z.output<typeof filterSchema>;
export type ReportRequest = z.output<typeof requestSchema>;
export type SeriesDimension = Filter['dimension'];

/** Discover and Google News have neither queries nor positions. */
export function isFeedType(searchType: SearchType): boolean {
  return searchType === 'discover' || searchType === 'googleNews';
}

function usesDimension(
  { dimensions, filters }: ReportRequest,
  dimension: SeriesDimension,
): boolean {
  return (
    dimensions.includes(dimension) ||
    filters.some(filter => filter.dimension === dimension)
  );
}

export function isAggregatedByPage(request: ReportRequest): boolean {
  return (
    request.aggregationType === 'byPage' ||
    usesDimension(request, 'page') ||
    isFeedType(request.searchType)
  );
}

function rejectIf(isInvalid: boolean, location: string, message: string): void {
  if (isInvalid) {
    throw new ReplyError(createInvalidParameterReply(message, location));
  }
}

/** Throws a ReplyError with Google's 400 reply if `body` is invalid. */
export function parseReportRequest(body: unknown): ReportRequest {
  const request = requestSchema.parse(body ?? {});
  const { dimensions, searchType, dataState } = request;
  const hasHour = dimensions.includes('hour');
  const feedName = searchType === 'discover' ? 'DISCOVER' : 'GOOGLE_NEWS';

  rejectIf(
    request.startDate > request.endDate,
    'start_date',
    'Start date must not be after end date.',
  );
  rejectIf(
    new Set(dimensions).size < dimensions.length,
    'dimensions',
    'Duplicate dimensions are not allowed.',
  );
  rejectIf(
    dimensions.includes('searchAppearance') && dimensions.length > 1,
    'dimensions',
    'Cannot group by search appearance dimension together with another dimension.',
  );
  rejectIf(
    hasHour && dimensions.includes('date'),
    'dimensions',
    'Request cannot be grouped by both date and hour',
  );
  rejectIf(
    hasHour !== (dataState === 'hourly_all'),
    'data_state',
    'Grouping by HOUR requires setting dataState=HOURLY_ALL',
  );
  rejectIf(
    isFeedType(searchType) && usesDimension(request, 'query'),
    'dimensions',
    `Request for ${feedName} cannot be grouped by query`,
  );
  rejectIf(
    request.aggregationType === 'byProperty' && isAggregatedByPage(request),
    'aggregation_type',
    "'BY_PROPERTY' is not a valid aggregation type in the context of the request.",
  );
  rejectIf(
    searchType === 'discover' && dimensions.includes('device'),
    'dimensions',
    'Requests for Discover cannot be grouped by device',
  );
  return request;
}
