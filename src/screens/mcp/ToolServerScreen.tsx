import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import LoaderCircle from 'lucide-react-native/icons/loader-circle';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import type { ToolServer } from '../../core/mcp/ToolServer';
import { Banner } from '../../ui/Banner';
import { Header } from '../../ui/Header';
import { IconButton } from '../../ui/IconButton';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { Skeleton } from '../../ui/Skeleton';
import { Toggle } from '../../ui/Toggle';
import type { ScreenProps } from '../navigation/routes';
import { useFailureToast } from '../services/useFailureToast';
import { useServices } from '../services/useServices';
import { describeServerStatus } from './describeServerStatus';
import { ServerToolRow } from './ServerToolRow';
import { useToolServers } from './useToolServers';

const REMOVAL_DIALOG = {
  title: 'Remove this tool server?',
  message: 'Its token is erased from this phone. Your chats stay.',
  confirmLabel: 'Remove',
  isDestructive: true,
};

export function ToolServerScreen({ route, navigation }: ScreenProps<'ToolServer'>): ReactElement {
  const { serverId } = route.params;
  const { toolServers, device } = useServices();
  const reportFailure = useFailureToast();
  const server = useToolServers()?.find(({ id }) => id === serverId);

  async function confirmAndDelete(): Promise<void> {
    if (!(await device.systemUi.showConfirmation(REMOVAL_DIALOG))) return;
    await toolServers.deleteServer(serverId);
    navigation.goBack();
  }
  const setEnabled = (isEnabled: boolean): void =>
    reportFailure(
      toolServers.setServerEnabled(serverId, isEnabled),
      'Couldn’t save that. Try again.',
    );
  const editButton = (
    <IconButton
      icon={Pencil}
      label="Edit server"
      onPress={() => navigation.navigate('ToolServerEdit', { serverId })}
    />
  );
  const header = <Header title={server?.name} onBack={navigation.goBack} trailing={editButton} />;

  if (!server)
    return (
      <Screen header={header}>
        <Skeleton />
      </Screen>
    );
  return (
    <Screen header={header}>
      <ServerStatusBanner server={server} />
      <ListGroup>
        <ListRow
          title="Use in chats"
          subtitle={new URL(server.url).host}
          trailing={<Toggle label="Use in chats" isOn={server.isEnabled} onChange={setEnabled} />}
        />
      </ListGroup>
      {server.tools.length > 0 && (
        <ListGroup
          title="Tools"
          footer="If the server changes a tool, it needs your approval again."
        >
          {server.tools.map((tool) => (
            <ServerToolRow key={tool.definition.name} serverId={serverId} tool={tool} />
          ))}
        </ListGroup>
      )}
      <ListGroup>
        <ListRow
          title="Remove server"
          icon={Trash2}
          isDestructive
          onPress={() => reportFailure(confirmAndDelete(), 'Couldn’t remove it. Try again.')}
        />
      </ListGroup>
    </Screen>
  );
}

function ServerStatusBanner({ server }: { server: ToolServer }): ReactElement {
  const { toolServers } = useServices();
  const reportFailure = useFailureToast();
  const [isTesting, setIsTesting] = useState(false);

  function testServer(): void {
    setIsTesting(true);
    reportFailure(
      toolServers.testServer(server.id).finally(() => setIsTesting(false)),
      'Couldn’t test it. Try again.',
    );
  }

  if (isTesting)
    return (
      <Banner
        tone="neutral"
        icon={LoaderCircle}
        title="Testing"
        description="Asking for its tools."
      />
    );
  return (
    <Banner
      {...describeServerStatus(server)}
      icon={server.status === 'ok' ? CircleCheck : CircleAlert}
      action={{ label: 'Test', onPress: testServer }}
    />
  );
}
