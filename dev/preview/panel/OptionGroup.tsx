import type { ReactElement } from 'react';

interface OptionGroupProps<Value> {
  label: string;
  options: readonly { label: string; value: Value }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function OptionGroup<Value>({
  label,
  options,
  value,
  onChange,
}: OptionGroupProps<Value>): ReactElement {
  return (
    <div className="options" role="group" aria-label={label}>
      {options.map(option => (
        <button
          key={option.label}
          aria-pressed={option.value === value}
          onClick={() => onChange(option.value)}
        >
          {option.label}
        </button>
      ))}
    </div>
  );
}
