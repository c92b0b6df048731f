import { afterEach } from '@jest/globals';
import { cleanup, render, screen, waitFor } from '@testing-library/react-native';
import { View } from 'react-native';
import { App } from '../../src/app/App';
import { createServiceHost } from '../../src/app/createServiceHost';
import { writeStoragePhase } from '../../src/core/erasure/storagePhase';
import type { StackParams } from '../../src/screens/navigation/routes';
import { createTestServices, type TestServices } from './createTestServices';

type Route = {
  [Name in keyof StackParams]: { name: Name; params?: StackParams[Name] };
}[keyof StackParams];

const openServices: TestServices[] = [];

afterEach(async () => {
  cleanup();
  await Promise.all(openServices.splice(0).map((services) => services.closeServices()));
});

/** Returns test services that are closed after the test. */
export async function createScreenServices(
  ...parameters: Parameters<typeof createTestServices>
): Promise<TestServices> {
  const services = await createTestServices(...parameters);
  openServices.push(services);
  // Otherwise the host takes this for a fresh install and purges the test's keys.
  await writeStoragePhase(services.platform.fileStorage, 'ready');
  return services;
}

/** Renders the app with `route` above the tabs. Without `route` it starts as at launch. */
export async function renderScreen(services: TestServices, route?: Route): Promise<void> {
  render(
    <App
      host={createServiceHost(services.platform, async () => services)}
      views={{ BrowserView: () => <View />, TimePicker: () => <View /> }}
      initialState={
        route && { routes: route.name === 'Tabs' ? [route] : [{ name: 'Tabs' }, route] }
      }
    />,
  );
  await waitFor(() => screen.getAllByRole('button'));
}
