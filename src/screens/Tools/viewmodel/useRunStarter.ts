import { useEffect } from 'react';
import type { AppButtonProps } from '../../../components/AppButton';
import { useActivePropertyRef } from '../../../hooks/useActiveProperty';
import {
  type AsyncAction,
  useAsyncAction,
} from '../../../hooks/useAsyncAction';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useToast } from '../../../hooks/useToast';
import { startSpeedRun } from '../../../repositories/speedRepository';
import { useAppDispatch } from '../../../store/hooks';
import type { SpeedRunRequest } from '../../../types';
import { describeStartFailure } from '../services/speedFailures';

type StartListener = (runId: string) => void;

/** Starts runs as the account of the active property. */
export function useRunStarter(
  onStarted?: StartListener,
): AsyncAction<[request: SpeedRunRequest]> {
  const dispatch = useAppDispatch();
  const { accountId } = useActivePropertyRef();
  return useAsyncAction(async (request: SpeedRunRequest) => {
    const runId = await dispatch(startSpeedRun(accountId, request));
    onStarted?.(runId);
  });
}

/** Returns a button that repeats `request`, and shows its failure as a toast. */
export function useRerunAction(
  request: SpeedRunRequest,
  onStarted?: StartListener,
): AppButtonProps {
  const isOnline = useIsOnline();
  const showToast = useToast();
  const { runAction, isPending, failure } = useRunStarter(onStarted);

  useEffect(() => {
    if (failure !== undefined) {
      showToast(describeStartFailure(failure));
    }
  }, [failure, showToast]);

  return {
    label: 'Run again',
    icon: 'refresh',
    isLoading: isPending,
    isDisabled: !isOnline,
    onPress: () => runAction(request),
  };
}
