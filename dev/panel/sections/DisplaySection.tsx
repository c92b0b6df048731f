import type { ReactNode } from 'react';
import type { PanelSectionProps } from '../PanelSectionProps';
import { PanelSelect } from '../PanelSelect';

export function DisplaySection({ preview: { display } }: PanelSectionProps): ReactNode {
  return (
    <>
      <PanelSelect
        label="Theme"
        value$={display.colorScheme$}
        options={[
          ['system', 'System'],
          ['light', 'Light'],
          ['dark', 'Dark'],
        ]}
      />
      <PanelSelect
        label="Text size"
        value$={display.fontScale$}
        options={[1, 1.35, 2].map((scale) => [scale, `${scale * 100}%`] as const)}
      />
      <PanelSelect
        label="Phone width"
        value$={display.width$}
        options={[320, 390, 430].map((width) => [width, `${width} points`] as const)}
      />
    </>
  );
}
