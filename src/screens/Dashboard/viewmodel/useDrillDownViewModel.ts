import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useIsPro } from '../../../hooks/useIsPro';
import { useShownOptions } from '../../../hooks/useReportOptions';
import { getSupportedDimensions } from '../../../services/searchTypes';
import type { DimensionFilter } from '../../../types';

interface DrillDownViewModel {
  dimensions: DimensionFilter['dimension'][];
  isPro: boolean;
  openBreakdown: (dimension: DimensionFilter['dimension']) => void;
  openQuery: (query: string) => void;
  openAllQueries: () => void;
}

export function useDrillDownViewModel(): DrillDownViewModel {
  const navigation = useAppNavigation();
  const isPro = useIsPro();
  const { searchType } = useShownOptions();
  return {
    dimensions: getSupportedDimensions(searchType),
    isPro,
    openBreakdown: dimension =>
      isPro
        ? navigation.navigate('Breakdown', { dimension, filters: [] })
        : navigation.navigate('Paywall'),
    openQuery: query =>
      navigation.navigate('DimensionDetail', {
        filters: [
          { dimension: 'query', operator: 'equals', expression: query },
        ],
      }),
    openAllQueries: () =>
      navigation.navigate('QueriesTab', { screen: 'Queries', pop: true }),
  };
}
