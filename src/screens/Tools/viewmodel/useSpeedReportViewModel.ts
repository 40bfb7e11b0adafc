import type { AppButtonProps } from '../../../components/AppButton';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useToast } from '../../../hooks/useToast';
import { isSameUrl } from '../../../services/pageUrl';
import { useAppDispatch } from '../../../store/hooks';
import { speedRunAdded, speedRunDeleted } from '../../../store/speedRunsSlice';
import type { StoredSpeedRun } from '../../../types';
import { useRerunAction } from './useRunStarter';

interface SpeedReportViewModel {
  /** Defined if the tested address redirects. */
  redirectUrl: string | undefined;
  /** The new run replaces this one on the screen. */
  rerunAction: AppButtonProps;
  deleteRun: () => void;
}

export function useSpeedReportViewModel(
  run: StoredSpeedRun,
): SpeedReportViewModel {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const { url, finalUrl = url } = run;
  return {
    redirectUrl: isSameUrl(url, finalUrl) ? undefined : finalUrl,
    rerunAction: useRerunAction(run, runId => navigation.setParams({ runId })),
    deleteRun() {
      navigation.goBack();
      dispatch(speedRunDeleted(run));
      showToast('Test deleted', {
        label: 'Undo',
        onPress: () => dispatch(speedRunAdded(run)),
      });
    },
  };
}
