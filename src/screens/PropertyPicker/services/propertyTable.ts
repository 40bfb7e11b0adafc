import { createCsvTable, type CsvTable } from '../../../services/csv';
import { roundCell } from '../../../services/metricColumns';
import type { PickerItem } from './pickerItems';

/** A property whose history has not loaded has empty cells, not zeros. */
export function createPropertyTable(items: PickerItem[]): CsvTable {
  return createCsvTable(
    items.flatMap(item => (item.type === 'property' ? item.overview : [])),
    [
      { header: 'Property', getCell: ({ property }) => property.name },
      { header: 'From', getCell: ({ summary }) => summary?.range.startDate },
      { header: 'To', getCell: ({ summary }) => summary?.range.endDate },
      { header: 'Clicks', getCell: ({ summary }) => summary?.clicks },
      {
        header: 'Change in clicks (%)',
        getCell: ({ summary }) =>
          summary?.changeRatio === Infinity
            ? 'new'
            : roundCell(summary?.changeRatio, 100),
      },
    ],
  );
}
