import { z } from 'zod';
import type { Authorization } from '../approvals/Authorization';
import { formatResultLines } from '../integrations/formatResultLines';
import { defineOperation, type Integration, type Operation } from '../integrations/Integration';
import type { ToolResult } from '../tools/Tool';
import {
  describeAccessoryValue,
  formatAccessoryValue,
  isAccessoryProperty,
  parseAccessoryValue,
} from './accessoryValues';
import { describeCommand } from './describeCommand';
import type { Accessory, AccessoryChange, AccessoryKind, Scene, SmartHome } from './SmartHome';

/** Every other kind needs approval, so an unrecognized accessory counts as a lock. */
const ORDINARY_KINDS: AccessoryKind[] = ['light', 'switch', 'outlet', 'thermostat', 'fan', 'blind'];

const sceneSchema = z.object({ id: z.string() });
const setSchema = sceneSchema.extend({
  property: z.string(),
  value: z.union([z.string(), z.number()]).transform(String),
});

const SCENE_CHANGED_RESULT: ToolResult = {
  text: 'Not done. The scene changed while the user was deciding. Ask again.',
  summary: 'The scene changed',
  isError: true,
  approvalOutcome: { kind: 'invalidated' },
};

function authorizeChanges(
  changes: AccessoryChange[],
  { title, recipient, actionLabel }: { title: string; recipient: string; actionLabel: string },
): Authorization {
  const details = changes.map(({ accessoryName, property, value }) => ({
    label: accessoryName,
    value: property ? describeAccessoryValue(property, value) : 'Another setting',
  }));
  // A scene without visible changes can still run a shortcut on the home hub.
  if (changes.length > 0 && changes.every(({ kind }) => ORDINARY_KINDS.includes(kind))) {
    const consent = {
      title,
      description: 'It happens right away.',
      details,
      confirmLabel: actionLabel,
    };
    return { decision: 'require_consent', consent };
  }
  return {
    decision: 'require_approval',
    approval: { kind: 'device', title, recipient, actionLabel, amount: null, details, fields: [] },
  };
}

function listAccessoryFields({ id, name, room, kind, isReachable, values }: Accessory): string[] {
  const states = Object.keys(values)
    .filter(isAccessoryProperty)
    .map((property) => `${property}=${formatAccessoryValue(property, values[property] ?? null)}`);
  return [name, room, kind, ...(isReachable ? states : ['not responding']), `id ${id}`];
}

function defineSet(smartHome: SmartHome): Operation {
  return defineOperation(setSchema, async ({ id, property, value: valueText }) => {
    const accessory = (await smartHome.listAccessories()).find((candidate) => candidate.id === id);
    if (!accessory) throw new Error(`No accessory has id ${id}. List them first.`);
    if (!accessory.isReachable) throw new Error('That accessory is not responding.');
    if (!isAccessoryProperty(property) || !(property in accessory.values)) {
      throw new Error(
        `property must be one of ${Object.keys(accessory.values).join(', ')}, received ${property}`,
      );
    }
    const { name, kind, room } = accessory;
    const value = parseAccessoryValue(property, valueText);
    const state = formatAccessoryValue(property, value);
    const wording = describeCommand(name, state);
    return {
      title: wording.done,
      activeTitle: wording.active,
      authorization: authorizeChanges([{ accessoryName: name, kind, property, value }], {
        title: `${wording.command}?`,
        recipient: room || name,
        actionLabel: wording.actionLabel,
      }),
      execute: () =>
        smartHome
          .setAccessoryValue(id, property, value)
          .then(() => `${name} accepted ${property}=${state}.`),
    };
  });
}

function defineRunScene(smartHome: SmartHome): Operation {
  const findScene = async (id: string): Promise<Scene | undefined> =>
    (await smartHome.listScenes()).find((scene) => scene.id === id);
  // HomeKit keeps a scene's actions in a set, so their order means nothing.
  const serializeChanges = (scene?: Scene): string | undefined =>
    scene?.changes
      .map(({ accessoryName, kind, property, value }) =>
        [accessoryName, kind, property, value].join(),
      )
      .sort()
      .join('\n');

  return defineOperation(sceneSchema, async ({ id }) => {
    const scene = await findScene(id);
    if (!scene) throw new Error(`No scene has id ${id}. List them first.`);
    return {
      title: `Ran the scene “${scene.name}”`,
      activeTitle: `Running the scene “${scene.name}”`,
      authorization: authorizeChanges(scene.changes, {
        title: `Run “${scene.name}”?`,
        recipient: 'Your home',
        actionLabel: 'Run scene',
      }),
      async execute() {
        if (serializeChanges(await findScene(id)) !== serializeChanges(scene))
          return SCENE_CHANGED_RESULT;
        await smartHome.runScene(id);
        return 'The scene ran.';
      },
    };
  });
}

export function createSmartHomeIntegration({ smartHome }: { smartHome: SmartHome }): Integration {
  return {
    name: 'home',
    toolName: 'use_smart_home',
    sharedData: 'the names and states of your accessories and scenes',
    operations: {
      list: defineOperation(z.object({ room: z.string().default('') }), ({ room }) => ({
        title: 'Checked your home',
        activeTitle: 'Checking your home',
        async execute() {
          const [accessories, scenes] = await Promise.all([
            smartHome.listAccessories(),
            smartHome.listScenes(),
          ]);
          const matches = accessories.filter((accessory) =>
            accessory.room.toLowerCase().includes(room.toLowerCase()),
          );
          return [
            formatResultLines(matches.map(listAccessoryFields), 'No accessories.'),
            formatResultLines(
              scenes.map(({ id, name }) => [name, 'scene', `id ${id}`]),
              'No scenes.',
            ),
          ].join('\n');
        },
      })),
      set: defineSet(smartHome),
      run_scene: defineRunScene(smartHome),
    },
  };
}
