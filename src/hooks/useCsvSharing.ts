import { encode } from 'js-base64';
import { useContext } from 'react';
import { type CsvTable, formatCsv } from '../services/csv';
import { createFileName } from '../services/fileName';
import { ActivePropertyContext } from './useActiveProperty';
import { type AsyncAction, useAsyncAction } from './useAsyncAction';
import { useDependencies } from './useDependencies';
import { useFailureToast } from './useToast';

export interface CsvSource {
  /** Starts the file's name. The default is the active property's name. */
  subject?: string;
  /** Follows `subject` in the file's name. */
  title: string;
  /** Gives every row that the user's plan shows, not only those on screen. */
  loadTable: () => CsvTable | Promise<CsvTable>;
}

/** Sends a list to the share sheet as a CSV file, and shows a failure as a toast. */
export function useCsvSharing(): AsyncAction<[source: CsvSource]> {
  const { sharing } = useDependencies();
  const property = useContext(ActivePropertyContext);
  const action = useAsyncAction(
    async ({ subject, title, loadTable }: CsvSource) =>
      sharing.shareFile({
        name: createFileName(subject ?? property?.name ?? '', `${title}.csv`),
        mimeType: 'text/csv',
        base64: encode(formatCsv(await loadTable())),
      }),
  );
  useFailureToast(action.failure);
  return action;
}
