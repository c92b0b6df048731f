import Server from 'lucide-react-native/icons/server';
import type { ReactElement } from 'react';
import { ListRow } from '../../ui/ListRow';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { useToolServers } from './useToolServers';

export function ToolServersRow(): ReactElement {
  const navigation = useAppNavigation();
  const serverCount = useToolServers()?.length;
  return (
    <ListRow
      title="Tool servers"
      icon={Server}
      value={serverCount === 0 ? 'None' : serverCount?.toString()}
      onPress={() => navigation.navigate('ToolServerList')}
    />
  );
}
