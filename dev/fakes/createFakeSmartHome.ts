import type {
  Accessory,
  AccessoryProperty,
  Scene,
  SmartHome,
} from '../../src/core/smart-home/SmartHome';
import type { FakePermission } from './createFakePermission';

export type FakeSmartHome = SmartHome &
  FakePermission & { readonly accessories: Accessory[]; readonly scenes: Scene[] };

export function createFakeSmartHome(permission: FakePermission): FakeSmartHome {
  const accessories: Accessory[] = [
    {
      id: 'front-door',
      name: 'Front door',
      room: 'Hallway',
      kind: 'lock',
      isReachable: true,
      values: { lock: 0 },
    },
    {
      id: 'lamp',
      name: 'Floor lamp',
      room: 'Living room',
      kind: 'light',
      isReachable: true,
      values: { power: 1, brightness: 80 },
    },
  ];
  const lampChange = { accessoryName: 'Floor lamp', kind: 'light' } as const;
  const scenes: Scene[] = [
    {
      id: 'movie',
      name: 'Movie night',
      changes: [{ ...lampChange, property: 'brightness', value: 10 }],
    },
    {
      id: 'night',
      name: 'Good night',
      changes: [
        { ...lampChange, property: 'power', value: 0 },
        { accessoryName: 'Front door', kind: 'lock', property: 'lock', value: 1 },
      ],
    },
  ];

  function setValue(
    isMatch: (accessory: Accessory) => boolean,
    property: AccessoryProperty | null,
    value: number | null,
  ): void {
    const accessory = accessories.find(isMatch);
    if (accessory && property) accessory.values[property] = value;
  }

  return {
    ...permission,
    accessories,
    scenes,
    listAccessories: async () => structuredClone(accessories),
    listScenes: async () => structuredClone(scenes),
    setAccessoryValue: async (accessoryId, property, value) =>
      setValue(({ id }) => id === accessoryId, property, value),
    async runScene(sceneId) {
      for (const { accessoryName, property, value } of scenes.find(({ id }) => id === sceneId)
        ?.changes ?? []) {
        setValue(({ name }) => name === accessoryName, property, value);
      }
    },
  };
}
