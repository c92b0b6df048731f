import type { ReactElement } from 'react';
import { pickedDirectorySetting } from '../../core/directory/DirectoryAccess';
import { INTEGRATION_LABELS } from '../../core/integrations/Integration';
import { Button } from '../../ui/Button';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { Toggle } from '../../ui/Toggle';
import { useFailureToast } from '../services/useFailureToast';
import { useServices } from '../services/useServices';
import { useSetting } from '../services/useSetting';
import { describeIntegration } from './describeIntegration';
import type { NamedGrant } from './useGrants';

export function IntegrationRow({ name, isEnabled, systemStatus }: NamedGrant): ReactElement {
  const { integrationGrants, device } = useServices();
  const reportFailure = useFailureToast();
  const directory = useSetting(pickedDirectorySetting);
  const label = INTEGRATION_LABELS[name];
  const { icon, tone, text } = describeIntegration(name, device.operatingSystem);

  if (systemStatus === 'unavailable') {
    return (
      <ListRow
        title={label}
        subtitle="Not available on this phone"
        leading={<IconTile icon={icon} tone="neutral" />}
      />
    );
  }
  if (systemStatus === 'denied') {
    return (
      <ListRow
        title={label}
        subtitle="Off, because access isn’t allowed"
        leading={<IconTile icon={icon} tone="warning" />}
        badge={
          <Button
            label="Settings"
            aria-label={`Allow ${label} in system settings`}
            variant="secondary"
            size="small"
            onPress={() =>
              reportFailure(
                device.systemUi.openSystemSettings(),
                'Couldn’t open your phone’s settings.',
              )
            }
          />
        }
      />
    );
  }

  function setEnabled(isOn: boolean): void {
    reportFailure(
      isOn ? integrationGrants.enableIntegration(name) : integrationGrants.disableIntegration(name),
      `Couldn’t turn ${label} ${isOn ? 'on' : 'off'}. Try again.`,
    );
  }

  const hasDirectory = name === 'files' && isEnabled && directory;
  return (
    <ListRow
      title={label}
      subtitle={
        hasDirectory
          ? `Read and save in “${directory.name}”. Turn off and on to choose another folder.`
          : text
      }
      leading={<IconTile icon={icon} tone={tone} />}
      trailing={<Toggle label={label} isOn={isEnabled} onChange={setEnabled} />}
    />
  );
}
