import type { PropsWithChildren, ReactElement } from 'react';
import { type Observable, useObservable } from '../observable';

interface OptionSectionProps<Value> extends PropsWithChildren {
  title: string;
  options: readonly { label: string; value: NoInfer<Value> }[];
  setting: Observable<Value>;
}

export function OptionSection<Value>({
  title,
  options,
  setting,
  children,
}: OptionSectionProps<Value>): ReactElement {
  const selectedValue = useObservable(setting);
  return (
    <section aria-label={title}>
      <h2>{title}</h2>
      <div className="options">
        {options.map(({ label, value }) => (
          <button
            key={label}
            aria-pressed={value === selectedValue}
            onClick={() => setting.setValue(value)}
          >
            {label}
          </button>
        ))}
      </div>
      {children}
    </section>
  );
}
