import { useEffect, useState, type ReactNode } from 'react';
import type { BehaviorSubject } from 'rxjs';

interface PanelSelectProps<Value> {
  label: string;
  value$: BehaviorSubject<Value>;
  options: readonly (readonly [value: NoInfer<Value>, label: string])[];
}

export function PanelSelect<Value>({ label, value$, options }: PanelSelectProps<Value>): ReactNode {
  const [selectedValue, setSelectedValue] = useState(value$.value);
  useEffect(() => {
    const subscription = value$.subscribe(setSelectedValue);
    return () => subscription.unsubscribe();
  }, [value$]);

  return (
    <label>
      {label}
      <select
        value={options.findIndex(([value]) => value === selectedValue)}
        onChange={({ target }) => value$.next(options[target.selectedIndex]![0])}
      >
        {options.map(([, optionLabel], index) => (
          <option key={optionLabel} value={index}>
            {optionLabel}
          </option>
        ))}
      </select>
    </label>
  );
}
