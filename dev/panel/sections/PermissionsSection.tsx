import type { ReactNode } from 'react';
import type { PanelSectionProps } from '../PanelSectionProps';
import { PanelSelect } from '../PanelSelect';

const STATUS_OPTIONS = [
  ['undetermined', 'Not asked'],
  ['granted', 'Allowed'],
  ['denied', 'Denied'],
  ['unavailable', 'Not on this phone'],
] as const;

const ON_DEVICE_OPTIONS = [
  ['available', 'Ready'],
  ['turned_off', 'Turned off'],
  ['downloading', 'Downloading'],
  ['unsupported', 'Not on this phone'],
] as const;

export function PermissionsSection({ preview }: PanelSectionProps): ReactNode {
  const { platform } = preview;

  /** A user changes a permission in system settings and then returns to the app. */
  function returnToApp(): void {
    preview.setActive(false);
    preview.setActive(true);
  }

  const permissions = {
    Notifications: platform.notificationCenter,
    Calendar: platform.calendar,
    Reminders: platform.reminders,
    Contacts: platform.contacts,
    Location: platform.location,
    Health: platform.health,
    Music: platform.music,
    Home: platform.smartHome,
    Folder: platform.directoryAccess,
  };
  return (
    <>
      {Object.entries(permissions).map(([label, { status$ }]) => (
        <div key={label} onChange={returnToApp}>
          <PanelSelect label={label} value$={status$} options={STATUS_OPTIONS} />
        </div>
      ))}
      <div onChange={returnToApp}>
        <PanelSelect
          label="On-device model"
          value$={platform.onDeviceModel.status$}
          options={ON_DEVICE_OPTIONS}
        />
      </div>
    </>
  );
}
