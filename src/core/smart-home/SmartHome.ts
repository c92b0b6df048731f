import type { Permission } from '../integrations/Permission';

export type AccessoryKind =
  | 'light'
  | 'switch'
  | 'outlet'
  | 'thermostat'
  | 'fan'
  | 'blind'
  | 'sensor'
  | 'lock'
  | 'door'
  | 'window'
  | 'alarm'
  | 'other';

export type AccessoryProperty =
  | 'power'
  | 'brightness'
  | 'temperature'
  | 'measured_temperature'
  | 'position'
  | 'lock'
  | 'door'
  | 'alarm';

export interface Accessory {
  id: string;
  name: string;
  room: string;
  kind: AccessoryKind;
  isReachable: boolean;
  /** HomeKit's numeric values. A value that could not be read is null. */
  values: Partial<Record<AccessoryProperty, number | null>>;
}

/** `property` and `value` are null for a change that the app cannot describe. */
export interface AccessoryChange {
  accessoryName: string;
  kind: AccessoryKind;
  property: AccessoryProperty | null;
  value: number | null;
}

export interface Scene {
  id: string;
  name: string;
  changes: AccessoryChange[];
}

export interface SmartHome extends Permission {
  listAccessories(): Promise<Accessory[]>;
  listScenes(): Promise<Scene[]>;
  setAccessoryValue(accessoryId: string, property: AccessoryProperty, value: number): Promise<void>;
  runScene(sceneId: string): Promise<void>;
}
