import { type QueryOutcome, toQueryOutcome } from '../api/baseApi';
import type { AppDispatch, AppThunk } from '../store/appStore';

/** Runs a thunk as the `queryFn` of an endpoint. */
export function runQueryThunk<Data>(
  dispatch: AppDispatch,
  thunk: AppThunk<Promise<Data>>,
): Promise<QueryOutcome<Data>> {
  return toQueryOutcome(dispatch(thunk));
}
