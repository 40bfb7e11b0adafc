import type { MetricName, Metrics, SearchType } from '../types';
import type { CsvCell, CsvColumn } from './csv';
import { getSupportedMetrics } from './searchTypes';

const METRIC_HEADERS: Record<MetricName, string> = {
  clicks: 'Clicks',
  impressions: 'Impressions',
  ctr: 'CTR (%)',
  position: 'Position',
};

export function roundCell(
  value: number | null | undefined,
  factor = 1,
): CsvCell {
  return value && Math.round(value * factor * 100) / 100;
}

export function createMetricColumns<Row>(
  searchType: SearchType,
  getMetrics: (row: Row) => Metrics | undefined,
  headerSuffix = '',
): CsvColumn<Row>[] {
  return getSupportedMetrics(searchType).map(metric => ({
    header: METRIC_HEADERS[metric] + headerSuffix,
    getCell: row =>
      roundCell(getMetrics(row)?.[metric], metric === 'ctr' ? 100 : 1),
  }));
}
