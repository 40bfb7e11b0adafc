import { type ReactElement, useState } from 'react';
import { Chip } from '../../../components/Chip';
import { ChipRow } from '../../../components/ChipRow';
import { OptionSheet } from '../../../components/overlay/OptionSheet';
import { useDependencies } from '../../../hooks/useDependencies';
import type { CoverageReason } from '../../../types';
import { formatCount } from '../services/countFormat';
import { formatCoverageState } from '../services/coverageReasons';

const ALL_REASONS = { value: null, label: 'All reasons' };

interface ReasonFilterProps {
  reasons: CoverageReason[];
  /** The chosen `coverageState`, or undefined for all of them. */
  value: string | undefined;
  onChange: (coverageState: string | undefined) => void;
}

export function ReasonFilter({
  reasons,
  value,
  onChange,
}: ReasonFilterProps): ReactElement {
  const { locale } = useDependencies();
  const [isOpen, setIsOpen] = useState(false);
  const label =
    value === undefined ? ALL_REASONS.label : formatCoverageState(value);
  const options = reasons.map(({ coverageState, pageCount }) => ({
    value: coverageState,
    label: formatCoverageState(coverageState),
    description: formatCount(pageCount, 'page', locale),
  }));
  return (
    <ChipRow>
      <Chip
        label={label}
        accessibilityLabel={`Reason: ${label}`}
        icon="filter-variant"
        trailingIcon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet<string | null>
        isVisible={isOpen}
        title="Why pages aren’t indexed"
        options={[ALL_REASONS, ...options]}
        value={value ?? null}
        onSelect={coverageState => onChange(coverageState ?? undefined)}
        onClose={() => setIsOpen(false)}
      />
    </ChipRow>
  );
}
