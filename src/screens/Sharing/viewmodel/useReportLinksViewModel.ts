import { useState } from 'react';
import { useActiveProperty } from '../../../hooks/useActiveProperty';
import {
  type AsyncAction,
  useAsyncAction,
} from '../../../hooks/useAsyncAction';
import { useToast } from '../../../hooks/useToast';
import { revokeReportLink } from '../../../repositories/reportLinkRepository';
import { selectAccount } from '../../../store/accountsSlice';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import type { ReportLink, Resource } from '../../../types';
import { useReportLinks } from './useReportLinks';

interface ReportLinksViewModel {
  accountEmail: string | undefined;
  links: Resource<ReportLink[]>;
  /** Defined while the user is asked to confirm. */
  linkToRevoke: ReportLink | undefined;
  requestRevocation: (link: ReportLink) => void;
  cancelRevocation: () => void;
  revocation: AsyncAction<[link: ReportLink]>;
}

export function useReportLinksViewModel(): ReportLinksViewModel {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { accountId } = useActiveProperty();
  const links = useReportLinks();
  const [linkToRevoke, setLinkToRevoke] = useState<ReportLink>();
  const revocation = useAsyncAction(async ({ id }: ReportLink) => {
    await dispatch(revokeReportLink(accountId, id, links.data ?? []));
    setLinkToRevoke(undefined);
    showToast('Link revoked');
  });
  return {
    accountEmail: useAppSelector(
      state => selectAccount(state, accountId)?.email,
    ),
    links,
    linkToRevoke,
    requestRevocation(link) {
      revocation.clearFailure();
      setLinkToRevoke(link);
    },
    cancelRevocation() {
      // The dialog stays open to show whether the link still works.
      if (!revocation.isPending) {
        setLinkToRevoke(undefined);
      }
    },
    revocation,
  };
}
