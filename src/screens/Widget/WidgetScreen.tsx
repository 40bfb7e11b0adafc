import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { DetailHeader } from '../../components/DetailHeader';
import { PropertySelect } from '../../components/PropertySelect';
import { ScreenLayout } from '../../components/ScreenLayout';
import { SectionTitle } from '../../components/SectionTitle';
import { SCREEN_TITLES } from '../../navigation/screenTitles';
import { HistoryStatus } from './components/HistoryStatus';
import { HomeScreenPreview } from './components/HomeScreenPreview';
import { SetupSteps } from './components/SetupSteps';
import { useWidgetViewModel } from './viewmodel/useWidgetViewModel';

export function WidgetScreen(): ReactElement {
  const { property, searchType, snapshot, chooseProperty } =
    useWidgetViewModel();
  return (
    <ScreenLayout header={<DetailHeader title={SCREEN_TITLES.Widget} />}>
      <PropertySelect
        value={property}
        subtitle="Shown on your home screen"
        onChange={chooseProperty}
      />
      {property && (
        <HistoryStatus property={property} searchType={searchType} />
      )}
      <HomeScreenPreview snapshot={snapshot} />
      <AppText size="caption" color="secondary">
        Arrows compare with the 7 days before. Updates when you open Rankline,
        and a few times a day.
      </AppText>
      <SectionTitle title="Add the widget" />
      <SetupSteps />
    </ScreenLayout>
  );
}
