import { defineScreen } from '../navigation/routes';
import { ToolServerEditScreen } from './ToolServerEditScreen';
import { ToolServerListScreen } from './ToolServerListScreen';
import { ToolServerScreen } from './ToolServerScreen';

declare module '../navigation/routes' {
  interface StackParams {
    ToolServerList: undefined;
    ToolServer: { serverId: string };
    /** Without `serverId` the screen adds a server. */
    ToolServerEdit: { serverId?: string };
  }
}

export const toolServerScreens = [
  defineScreen('ToolServerList', ToolServerListScreen),
  defineScreen('ToolServer', ToolServerScreen),
  defineScreen('ToolServerEdit', ToolServerEditScreen),
];
