import type { ReactElement } from 'react';
import { AppButton } from '../../components/AppButton';
import { DetailHeader } from '../../components/DetailHeader';
import { ScreenLayout } from '../../components/ScreenLayout';
import { useTimeFormatter } from '../../hooks/useTimeFormatter';
import { SCREEN_TITLES } from '../../navigation/screenTitles';
import { FactCard } from './components/FactCard';
import { InspectionActions } from './components/InspectionActions';
import { InspectionFailure } from './components/InspectionFailure';
import { InspectionSkeleton } from './components/InspectionSkeleton';
import { NextStepCard } from './components/NextStepCard';
import { PageTotals } from './components/PageTotals';
import { SearchConsoleButton } from './components/SearchConsoleButton';
import { VerdictCard } from './components/VerdictCard';
import { listInspectionFacts } from './services/inspectionFacts';
import { useInspectionViewModel } from './viewmodel/useInspectionViewModel';

export function InspectionScreen(): ReactElement {
  const { url, inspection, isInspecting, openPaywall, testPageSpeed } =
    useInspectionViewModel();
  const timeFormatter = useTimeFormatter();
  const { data } = inspection;
  const facts = data ? listInspectionFacts(data, timeFormatter) : [];
  const actions = data && (
    <InspectionActions
      inspection={data}
      facts={facts}
      isInspecting={isInspecting}
      onInspect={inspection.refreshData}
    />
  );
  return (
    <ScreenLayout
      header={
        <DetailHeader title={SCREEN_TITLES.Inspection} actions={actions} />
      }
    >
      {inspection.isLoading && <InspectionSkeleton url={url} />}
      <InspectionFailure
        url={url}
        inspection={inspection}
        onUpgrade={openPaywall}
      />
      {data && (
        <>
          <VerdictCard inspection={data} isInspecting={isInspecting} />
          {data.verdict !== 'PASS' && <NextStepCard inspection={data} />}
          <FactCard facts={facts} />
          <PageTotals url={url} />
          <AppButton
            variant="tonal"
            icon="speedometer"
            label="Test page speed"
            onPress={testPageSpeed}
          />
          {data.verdict === 'PASS' && (
            <SearchConsoleButton inspection={data} variant="text" />
          )}
        </>
      )}
    </ScreenLayout>
  );
}
