import { BehaviorSubject } from 'rxjs';
import type { ContactCard, Contacts } from '../../src/core/contacts/Contacts';
import type { HealthStore } from '../../src/core/health/HealthStore';
import type { IntegrationPlatform } from '../../src/core/integrations/IntegrationPlatform';
import type { PlaceSearch } from '../../src/core/maps/PlaceSearch';
import type { MusicPlayer } from '../../src/core/music/MusicPlayer';
import type { Reminder, Reminders } from '../../src/core/reminders/Reminders';
import { createFakeDirectoryAccess, type FakeDirectoryAccess } from './createFakeDirectoryAccess';
import { createFakeOnDeviceModel, type FakeOnDeviceModel } from './createFakeOnDeviceModel';
import { createFakePermission, type FakePermission } from './createFakePermission';
import { createFakeSmartHome, type FakeSmartHome } from './createFakeSmartHome';

export interface FakeIntegrationPlatform extends IntegrationPlatform {
  readonly reminders: Reminders & FakePermission;
  readonly contacts: Contacts & FakePermission;
  readonly health: HealthStore & FakePermission;
  readonly music: MusicPlayer & FakePermission & { readonly isPlaying$: BehaviorSubject<boolean> };
  readonly smartHome: FakeSmartHome;
  readonly directoryAccess: FakeDirectoryAccess;
  readonly onDeviceModel: FakeOnDeviceModel;
}

const MINUTE_MS = 60_000;

const placeSearch: PlaceSearch = {
  serviceName: 'Apple Maps',
  searchPlaces: async (name) => [
    { name, address: 'Portland, OR', latitude: 45.5871, longitude: -122.7603 },
  ],
};

function createFakeReminders(permission: FakePermission): FakeIntegrationPlatform['reminders'] {
  let reminders: Reminder[] = [{ id: 'passport', title: 'Renew passport', dueAt: null }];
  return {
    ...permission,
    listReminders: async () => [...reminders],
    createReminder: async (reminder) =>
      void reminders.push({ ...reminder, id: crypto.randomUUID() }),
    async completeReminder(reminderId) {
      reminders = reminders.filter(({ id }) => id !== reminderId);
    },
  };
}

function createFakeContacts(permission: FakePermission): FakeIntegrationPlatform['contacts'] {
  const cards: ContactCard[] = [
    { name: 'Maya Chen', phones: ['555 0117'], emails: ['maya@example.com'], addresses: [] },
  ];
  return {
    ...permission,
    searchContacts: async (query, maxCount) =>
      cards
        .filter(({ name }) => name.toLowerCase().includes(query.toLowerCase()))
        .slice(0, maxCount),
    async createContact({ name, phone, email }) {
      cards.push({
        name,
        phones: phone ? [phone] : [],
        emails: email ? [email] : [],
        addresses: [],
      });
    },
  };
}

function createFakeHealthStore(permission: FakePermission): FakeIntegrationPlatform['health'] {
  return {
    ...permission,
    getStepCount: async () => 8412,
    getSleepDurationMs: async () => 440 * MINUTE_MS,
    getHeartRate: async () => ({ min: 52, average: 71, max: 148 }),
    listWorkouts: async ({ startsAt }) => [
      {
        activity: 'running',
        startsAt: startsAt + 420 * MINUTE_MS,
        endsAt: startsAt + 452 * MINUTE_MS,
      },
    ],
  };
}

function createFakeMusicPlayer(permission: FakePermission): FakeIntegrationPlatform['music'] {
  const isPlaying$ = new BehaviorSubject(false);
  const artist = 'The Harbor Trio';
  return {
    ...permission,
    isPlaying$,
    serviceName: 'Apple Music',
    searchMusic: async (title) => [{ kind: 'song', title, artist }],
    async playMusic(title, kind) {
      isPlaying$.next(true);
      return { kind, title, artist };
    },
    pauseMusic: async () => isPlaying$.next(false),
    resumeMusic: async () => isPlaying$.next(true),
  };
}

export function createFakeIntegrationPlatform({
  createPermission = (_name: string): FakePermission => createFakePermission(),
  onDeviceModel = createFakeOnDeviceModel(),
} = {}): FakeIntegrationPlatform {
  return {
    reminders: createFakeReminders(createPermission('reminders')),
    contacts: createFakeContacts(createPermission('contacts')),
    placeSearch,
    health: createFakeHealthStore(createPermission('health data')),
    music: createFakeMusicPlayer(createPermission('Apple Music')),
    smartHome: createFakeSmartHome(createPermission('home data')),
    directoryAccess: createFakeDirectoryAccess(createPermission('the Household folder')),
    onDeviceModel,
  };
}
