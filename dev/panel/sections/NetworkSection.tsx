import type { ReactNode } from 'react';
import type { PanelSectionProps } from '../PanelSectionProps';
import { PanelSelect } from '../PanelSelect';

export function NetworkSection({ preview }: PanelSectionProps): ReactNode {
  return (
    <PanelSelect
      label="Connection"
      value$={preview.isOnline$}
      options={[
        [true, 'Online'],
        [false, 'Offline'],
      ]}
    />
  );
}
