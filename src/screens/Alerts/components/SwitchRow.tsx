import type { ReactElement } from 'react';
import { ListRow } from '../../../components/ListRow';
import { ToggleSwitch } from '../../../components/ToggleSwitch';

interface SwitchRowProps {
  title: string;
  subtitle: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({
  title,
  subtitle,
  ...switchProps
}: SwitchRowProps): ReactElement {
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      action={<ToggleSwitch label={title} {...switchProps} />}
    />
  );
}
