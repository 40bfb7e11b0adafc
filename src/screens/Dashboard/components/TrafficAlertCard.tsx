import type { ReactElement } from 'react';
import { AlertRow } from '../../../components/AlertRow';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { SectionCard } from '../../../components/SectionCard';
import { useTrafficAlertViewModel } from '../viewmodel/useTrafficAlertViewModel';

export function TrafficAlertCard(): ReactElement | null {
  const viewModel = useTrafficAlertViewModel();
  if (viewModel === undefined) {
    return null;
  }
  const { alert } = viewModel;
  return (
    <SectionCard
      hasDividers
      tint={alert.type === 'drop' ? 'negative' : 'positive'}
    >
      <AlertRow
        alert={alert}
        onPress={viewModel.openCauses}
        action={
          <IconButton
            icon="close"
            label="Dismiss alert"
            size={20}
            color="secondary"
            onPress={viewModel.dismissAlert}
          />
        }
      />
      <ListRow
        title="See the pages and queries"
        titleColor="accent"
        onPress={viewModel.openCauses}
      />
    </SectionCard>
  );
}
