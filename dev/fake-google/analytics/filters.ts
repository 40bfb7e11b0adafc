import { RE2JS } from 're2js';
import { createInvalidParameterReply } from '../http/apiErrors';
import { ReplyError } from '../http/reply';
import type { Filter } from './request';
import type { Series } from './series';

const NEGATED_OPERATORS: Filter['operator'][] = [
  'notEquals',
  'notContains',
  'excludingRegex',
];

function compileRegex(expression: string): RE2JS {
  try {
    return RE2JS.compile(expression);
  } catch {
    throw new ReplyError(
      createInvalidParameterReply(
        `'${expression}' is not a valid RE2 regular expression.`,
        'expression',
      ),
    );
  }
}

function createMatcher({
  dimension,
  operator,
  expression,
}: Filter): (value: string) => boolean {
  const lowerCaseExpression = expression.toLowerCase();
  switch (operator) {
    case 'equals':
    case 'notEquals':
      return dimension === 'query' || dimension === 'page'
        ? value => value === expression
        : value => value.toLowerCase() === lowerCaseExpression;
    case 'contains':
    case 'notContains':
      return value => value.toLowerCase().includes(lowerCaseExpression);
    case 'includingRegex':
    case 'excludingRegex': {
      const regex = compileRegex(expression);
      return value => regex.test(value);
    }
  }
}

/** Any query filter, negated or not, removes the anonymized queries. */
export function applyFilter(allSeries: Series[], filter: Filter): Series[] {
  const isMatch = createMatcher(filter);
  const isNegated = NEGATED_OPERATORS.includes(filter.operator);
  return allSeries.filter(series => {
    const value = series[filter.dimension];
    return value !== null && isMatch(value) !== isNegated;
  });
}
