import type { ReactNode } from 'react';
import type { PanelSectionProps } from '../PanelSectionProps';
import { PanelSelect } from '../PanelSelect';

const STATUS_OPTIONS = [
  ['undetermined', 'Not asked'],
  ['granted', 'Allowed'],
  ['denied', 'Denied'],
] as const;

export function PermissionsSection({ preview }: PanelSectionProps): ReactNode {
  const { notificationCenter, calendar, location } = preview.platform;

  /** A user changes a permission in system settings and then returns to the app. */
  function returnToApp(): void {
    preview.setActive(false);
    preview.setActive(true);
  }

  return Object.entries({
    Notifications: notificationCenter,
    Calendar: calendar,
    Location: location,
  }).map(([label, { status$ }]) => (
    <div key={label} onChange={returnToApp}>
      <PanelSelect label={label} value$={status$} options={STATUS_OPTIONS} />
    </div>
  ));
}
