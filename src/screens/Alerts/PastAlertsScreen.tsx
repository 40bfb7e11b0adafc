import type { ReactElement } from 'react';
import { DetailHeader } from '../../components/DetailHeader';
import { IconButton } from '../../components/IconButton';
import { ScreenLayout } from '../../components/ScreenLayout';
import { StatusMessage } from '../../components/StatusMessage';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsPro } from '../../hooks/useIsPro';
import { SCREEN_TITLES } from '../../navigation/screenTitles';
import { LockedAlerts } from './components/LockedAlerts';
import { PastAlertList } from './components/PastAlertList';
import { usePastAlertsViewModel } from './viewmodel/usePastAlertsViewModel';

export function PastAlertsScreen(): ReactElement {
  const { items, hasRules, refreshItems } = usePastAlertsViewModel();
  const navigation = useAppNavigation();
  const isPro = useIsPro();

  function openSettings(): void {
    navigation.navigate('Alerts', undefined, { pop: true });
  }

  function renderContent(): ReactElement {
    if (items.length > 0) {
      return <PastAlertList items={items} onRefresh={refreshItems} />;
    }
    if (!isPro) {
      return <LockedAlerts />;
    }
    return hasRules ? (
      <StatusMessage
        icon="bell-check-outline"
        tone="positive"
        title="All quiet"
        message="Rankline checks your properties about every six hours. What it finds will be listed here."
      />
    ) : (
      <StatusMessage
        icon="bell-outline"
        title="No alerts yet"
        message="Hear about drops, spikes and top rankings without opening the app."
        action={{ label: 'Set up alerts', onPress: openSettings }}
      />
    );
  }

  return (
    <ScreenLayout
      isScrollable={items.length === 0}
      header={
        <DetailHeader
          title={SCREEN_TITLES.PastAlerts}
          actions={
            isPro && (
              <IconButton
                icon="cog-outline"
                label="Alert settings"
                onPress={openSettings}
              />
            )
          }
        />
      }
    >
      {renderContent()}
    </ScreenLayout>
  );
}
