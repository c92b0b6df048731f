import type { ReactElement } from 'react';
import { LargeHeader } from '../../ui/LargeHeader';
import { ListGroup } from '../../ui/ListGroup';
import { Screen } from '../../ui/Screen';
import { DefaultModelRow } from '../models/DefaultModelRow';
import { PrivacyGroups } from '../privacy/PrivacyGroups';
import { UserProfileRow } from '../profile/UserProfileRow';
import { ProvidersRow } from '../providers/ProvidersRow';
import { ToolServersRow } from '../mcp/ToolServersRow';
import { SpendingRow } from '../spending/SpendingRow';
import { SiteSessionsRow } from '../sites/SiteSessionsRow';
import { IntegrationsRow } from '../integrations/IntegrationsRow';

/** Each row belongs to its area and reads its own data. */
export function SettingsScreen(): ReactElement {
  return (
    <Screen header={<LargeHeader title="Settings" />}>
      <ListGroup>
        <UserProfileRow />
      </ListGroup>
      <ListGroup>
        <ProvidersRow />
        <DefaultModelRow />
        <SpendingRow />
      </ListGroup>
      <ListGroup>
        <IntegrationsRow />
        <SiteSessionsRow />
        <ToolServersRow />
      </ListGroup>
      <PrivacyGroups />
    </Screen>
  );
}
