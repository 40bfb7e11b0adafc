import { type ReactElement, useState } from 'react';
import { AppIcon } from '../../../components/AppIcon';
import { ListRow } from '../../../components/ListRow';
import { ConfirmDialog } from '../../../components/overlay/ConfirmDialog';
import type { AlertRules } from '../viewmodel/useAlertRules';

interface CopyRulesRowProps {
  propertyName: string;
  rules: AlertRules;
}

export function CopyRulesRow({
  propertyName,
  rules,
}: CopyRulesRowProps): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const isApplied = rules.isUsedForAll && rules.types.length > 0;
  return (
    <>
      <ListRow
        title="Use for all my properties"
        titleColor="accent"
        trailing={
          <AppIcon name={isApplied ? 'check' : 'content-copy'} color="accent" />
        }
        hasChevron={false}
        isDisabled={rules.isUsedForAll}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title={`Use for all ${rules.propertyCount} properties?`}
        message={
          rules.types.length > 0
            ? `This replaces their alert settings with those of ${propertyName}.`
            : `${propertyName} has no alerts on, so this turns them off everywhere.`
        }
        confirmLabel="Use for all"
        onConfirm={() => {
          setIsConfirming(false);
          rules.copyToAllProperties();
        }}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
