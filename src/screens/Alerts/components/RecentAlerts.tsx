import type { ReactElement } from 'react';
import { AppButton } from '../../../components/AppButton';
import { SectionCard } from '../../../components/SectionCard';
import { SectionTitle } from '../../../components/SectionTitle';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import type { PastAlert } from '../../../services/alerts/pastAlerts';
import { PastAlertRow } from './PastAlertRow';

interface RecentAlertsProps {
  pastAlerts: PastAlert[];
}

export function RecentAlerts({
  pastAlerts,
}: RecentAlertsProps): ReactElement | null {
  const navigation = useAppNavigation();
  if (pastAlerts.length === 0) {
    return null;
  }
  return (
    <>
      <SectionTitle
        title="Recent"
        action={
          <AppButton
            isCompact
            variant="text"
            label="See all"
            onPress={() =>
              navigation.navigate('PastAlerts', undefined, { pop: true })
            }
          />
        }
      />
      <SectionCard hasDividers>
        {pastAlerts.map(pastAlert => (
          <PastAlertRow key={pastAlert.id} pastAlert={pastAlert} />
        ))}
      </SectionCard>
    </>
  );
}
