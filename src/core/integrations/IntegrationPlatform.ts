import type { Contacts } from '../contacts/Contacts';
import type { DirectoryAccess } from '../directory/DirectoryAccess';
import type { HealthStore } from '../health/HealthStore';
import type { PlaceSearch } from '../maps/PlaceSearch';
import type { MusicPlayer } from '../music/MusicPlayer';
import type { OnDeviceModel } from '../on-device/OnDeviceModel';
import type { Reminders } from '../reminders/Reminders';
import type { SmartHome } from '../smart-home/SmartHome';

/** A null member is a service that the operating system does not have. */
export interface IntegrationPlatform {
  readonly reminders: Reminders | null;
  readonly contacts: Contacts;
  readonly placeSearch: PlaceSearch | null;
  readonly health: HealthStore;
  readonly music: MusicPlayer;
  readonly smartHome: SmartHome | null;
  readonly directoryAccess: DirectoryAccess;
  readonly onDeviceModel: OnDeviceModel | null;
}
