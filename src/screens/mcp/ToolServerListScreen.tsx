import Plus from 'lucide-react-native/icons/plus';
import Server from 'lucide-react-native/icons/server';
import type { ReactElement } from 'react';
import type { ToolServer } from '../../core/mcp/ToolServer';
import { EmptyState } from '../../ui/EmptyState';
import { Header } from '../../ui/Header';
import { IconButton } from '../../ui/IconButton';
import { IconTile } from '../../ui/IconTile';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { Skeleton } from '../../ui/Skeleton';
import { StatusPill } from '../../ui/StatusPill';
import type { ScreenProps } from '../navigation/routes';
import { describeServerStatus, formatToolCount } from './describeServerStatus';
import { useToolServers } from './useToolServers';

export function ToolServerListScreen({ navigation }: ScreenProps<'ToolServerList'>): ReactElement {
  const servers = useToolServers();
  const hasServers = servers !== undefined && servers.length > 0;
  const addAction = {
    label: 'Add tool server',
    onPress: () => navigation.navigate('ToolServerEdit', {}),
  };
  return (
    <Screen
      header={
        <Header
          title="Tool servers"
          onBack={navigation.goBack}
          trailing={hasServers && <IconButton icon={Plus} {...addAction} />}
        />
      }
    >
      {!servers && <Skeleton rowCount={1} />}
      {servers?.length === 0 && (
        <EmptyState
          icon={Server}
          title="No tool servers"
          description="Connect an MCP server to give the assistant more tools. It asks you before each use."
          action={addAction}
        />
      )}
      {hasServers && (
        <ListGroup footer="A server receives only what the assistant sends to one of its tools.">
          {servers.map((server) => (
            <ListRow
              key={server.id}
              title={server.name}
              subtitle={
                server.status === 'ok'
                  ? formatToolCount(server.tools.length)
                  : new URL(server.url).host
              }
              leading={<IconTile icon={Server} tone="info" />}
              badge={<ServerStatusPill server={server} />}
              onPress={() => navigation.navigate('ToolServer', { serverId: server.id })}
            />
          ))}
        </ListGroup>
      )}
    </Screen>
  );
}

function ServerStatusPill({ server }: { server: ToolServer }): ReactElement {
  if (!server.isEnabled) return <StatusPill label="Off" />;
  const { title, tone } = describeServerStatus(server);
  return <StatusPill label={title} tone={tone} />;
}
