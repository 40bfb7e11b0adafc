import { useEffect } from 'react';
import { propertyRepository } from '../../../repositories/propertyRepository';
import type { GoogleAccount } from '../../../services/account';
import { useAppDispatch } from '../../../store/hooks';

const { refreshProperties } = propertyRepository.endpoints;

/**
 * Keeps the property list of every account current, also while its section is
 * outside the viewport. Returns a function that fetches all lists again.
 */
export function usePropertyListRefresh(
  accounts: GoogleAccount[],
): () => Promise<unknown> {
  const dispatch = useAppDispatch();

  useEffect(() => {
    const subscriptions = accounts.map(({ id }) =>
      dispatch(refreshProperties.initiate({ accountId: id })),
    );
    return () =>
      subscriptions.forEach(subscription => subscription.unsubscribe());
  }, [accounts, dispatch]);

  return () =>
    Promise.all(
      accounts.map(({ id }) =>
        dispatch(
          refreshProperties.initiate(
            { accountId: id },
            { subscribe: false, forceRefetch: true },
          ),
        ),
      ),
    );
}
