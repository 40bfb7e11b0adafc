import type { ReactElement } from 'react';
import { IconButton } from '../../../components/IconButton';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useDependencies } from '../../../hooks/useDependencies';
import { useFailureToast } from '../../../hooks/useToast';
import type { Inspection } from '../../../types';
import type { Fact } from '../services/fact';
import { VERDICTS } from './verdicts';

interface InspectionActionsProps {
  inspection: Inspection;
  facts: Fact[];
  isInspecting: boolean;
  onInspect: () => void;
}

export function InspectionActions({
  inspection: { url, verdict },
  facts,
  isInspecting,
  onInspect,
}: InspectionActionsProps): ReactElement {
  const { sharing } = useDependencies();
  const lines = [
    VERDICTS[verdict].title,
    url,
    ...facts.map(({ label, value }) => `${label}: ${value}`),
  ];
  const share = useAsyncAction(() =>
    sharing.shareMessage({ text: lines.join('\n') }),
  );
  useFailureToast(share.failure);
  return (
    <>
      <IconButton
        icon="refresh"
        label="Inspect again"
        isDisabled={isInspecting}
        onPress={onInspect}
      />
      <IconButton
        icon="export-variant"
        label="Share result"
        onPress={share.runAction}
      />
    </>
  );
}
