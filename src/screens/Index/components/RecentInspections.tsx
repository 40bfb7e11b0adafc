import type { ReactElement } from 'react';
import { ListRow } from '../../../components/ListRow';
import { SectionTitle } from '../../../components/SectionTitle';
import { useActiveProperty } from '../../../hooks/useActiveProperty';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useTimeFormatter } from '../../../hooks/useTimeFormatter';
import type { Inspection } from '../../../types';
import { formatUrlInProperty } from '../services/urlFormat';
import type { ExpandableList } from '../viewmodel/useExpandableList';
import { ExpandableCard } from './ExpandableCard';
import { VERDICTS } from './verdicts';

interface RecentInspectionsProps {
  inspections: ExpandableList<Inspection>;
}

export function RecentInspections({
  inspections,
}: RecentInspectionsProps): ReactElement | null {
  const navigation = useAppNavigation();
  const { siteUrl } = useActiveProperty();
  const { formatAge } = useTimeFormatter();

  function renderInspection({
    url,
    verdict,
    checkedAt,
  }: Inspection): ReactElement {
    const { label, icon, tone } = VERDICTS[verdict];
    return (
      <ListRow
        key={url}
        icon={icon}
        iconTone={tone}
        title={formatUrlInProperty(url, siteUrl)}
        subtitle={`${label} · ${formatAge(Date.parse(checkedAt))}`}
        onPress={() =>
          navigation.navigate('Inspection', { url, maxAgeMs: Infinity })
        }
      />
    );
  }

  if (inspections.shownItems.length === 0) {
    return null;
  }
  return (
    <>
      <SectionTitle title="Recent inspections" />
      <ExpandableCard list={inspections} renderItem={renderInspection} />
    </>
  );
}
