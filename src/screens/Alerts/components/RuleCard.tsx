import type { ReactElement } from 'react';
import { SectionCard } from '../../../components/SectionCard';
import type { RuleType } from '../../../services/alerts/alertRules';
import type { Property } from '../../../types';
import { useAlertRules } from '../viewmodel/useAlertRules';
import { CopyRulesRow } from './CopyRulesRow';
import { SummaryTimeRow } from './SummaryTimeRow';
import { SwitchRow } from './SwitchRow';

const RULES: { type: RuleType; title: string; subtitle: string }[] = [
  {
    type: 'drop',
    title: 'Traffic drop',
    subtitle: 'Clicks fall 30% below the 7-day average',
  },
  {
    type: 'spike',
    title: 'Traffic spike',
    subtitle: 'Clicks rise 50% above it',
  },
  {
    type: 'reachedOne',
    title: 'Reached position 1',
    subtitle: 'For queries on your watchlist',
  },
  { type: 'weekly', title: 'Weekly digest', subtitle: 'Mondays' },
  {
    type: 'daily',
    title: 'Daily summary',
    subtitle: 'Google’s latest finished day',
  },
];

interface RuleCardProps {
  property: Property;
  onRuleEnable: () => void;
}

export function RuleCard({
  property,
  onRuleEnable,
}: RuleCardProps): ReactElement {
  const rules = useAlertRules(property);
  return (
    <SectionCard hasDividers>
      {RULES.map(({ type, ...texts }) => (
        <SwitchRow
          key={type}
          {...texts}
          value={rules.types.includes(type)}
          onChange={isOn => {
            rules.setRule(type, isOn);
            if (isOn) {
              onRuleEnable();
            }
          }}
        />
      ))}
      <SummaryTimeRow />
      {rules.propertyCount > 1 && (
        <CopyRulesRow propertyName={property.name} rules={rules} />
      )}
    </SectionCard>
  );
}
