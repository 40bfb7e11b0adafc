import { useDependencies } from '../../../hooks/useDependencies';
import { selectAccount } from '../../../store/accountsSlice';
import { alertEmailsChosen } from '../../../store/alertRulesSlice';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';

interface DeliveryViewModel {
  /** Undefined unless the server can send emails to the account. */
  emailAddress: string | undefined;
  isEmailOn: boolean;
  setEmailOn: (isOn: boolean) => void;
  /** Undefined unless the server has a service account. */
  serviceAccountEmail: string | undefined;
}

export function useDeliveryViewModel(accountId: string): DeliveryViewModel {
  const dispatch = useAppDispatch();
  const { clock } = useDependencies();
  const account = useAppSelector(state => selectAccount(state, accountId));
  const status = useAppSelector(state => state.alertStatus[accountId]);
  return {
    emailAddress: status?.isEmailAvailable ? account?.email : undefined,
    isEmailOn: status?.isEmailOn ?? false,
    setEmailOn: isOn =>
      dispatch(
        alertEmailsChosen({
          accountId,
          enabledAt: isOn ? clock.getTime() : undefined,
        }),
      ),
    serviceAccountEmail: status?.serviceAccountEmail,
  };
}
