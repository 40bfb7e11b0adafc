import { encode } from 'js-base64';
import { createCsvFileName, type CsvTable, formatCsv } from '../services/csv';
import { useActiveProperty } from './useActiveProperty';
import { type AsyncAction, useAsyncAction } from './useAsyncAction';
import { useDependencies } from './useDependencies';
import { useFailureToast } from './useToast';

export interface CsvSource {
  /** Follows the active property's name in the file's name. */
  title: string;
  /** Gives every row that the user's plan shows, not only those on screen. */
  loadTable: () => CsvTable | Promise<CsvTable>;
}

/** Sends a list to the share sheet as a CSV file, and shows a failure as a toast. */
export function useCsvSharing(): AsyncAction<[source: CsvSource]> {
  const { sharing } = useDependencies();
  const property = useActiveProperty();
  const action = useAsyncAction(async ({ title, loadTable }: CsvSource) =>
    sharing.shareFile({
      name: createCsvFileName(property.name, title),
      mimeType: 'text/csv',
      base64: encode(formatCsv(await loadTable())),
    }),
  );
  useFailureToast(action.failure);
  return action;
}
