import { join } from 'node:path';
import type { WebSocket } from 'ws';
import { encodeMessage } from '../bridge/bridgeMessages';
import { serveBridge } from '../bridge/serveBridge';
import { createDeviceServerApi } from './createDeviceServerApi';
import { startVirtualDevice, type VirtualDevice } from './startVirtualDevice';

export interface DeviceRegistry {
  findDevice(deviceId: string): Promise<VirtualDevice> | undefined;
  /** A device runs one page at a time, so this disconnects the device's previous page. */
  connectPage(deviceId: string, socket: WebSocket): void;
}

export function createDeviceRegistry(dataDirectory: string, isLive: boolean): DeviceRegistry {
  const devicesById = new Map<string, Promise<VirtualDevice>>();
  const disconnectorsById = new Map<string, () => Promise<void>>();

  return {
    findDevice: (deviceId) => devicesById.get(deviceId),
    connectPage(deviceId, socket) {
      const device =
        devicesById.get(deviceId) ?? startVirtualDevice(join(dataDirectory, deviceId), isLive);
      devicesById.set(deviceId, device);
      const api = Promise.all([device, disconnectorsById.get(deviceId)?.()]).then(
        ([startedDevice]) =>
          createDeviceServerApi(startedDevice, (event) => socket.send(encodeMessage(event))),
      );

      async function disconnectPage(): Promise<void> {
        socket.removeAllListeners('message').close();
        await (await api).releaseResources();
      }

      disconnectorsById.set(deviceId, disconnectPage);
      socket.on('close', disconnectPage).on('error', disconnectPage);
      serveBridge(socket, api);
    },
  };
}
