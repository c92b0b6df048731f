import type { DemoSites } from '../sites/startDemoSites';

function createHostRules(demoSites: DemoSites, isLive: boolean): string[] {
  const registeredHosts = demoSites.listHosts().flatMap((host) => [host, `*.${host}`]);
  return ['*.example', ...(isLive ? [] : registeredHosts)].flatMap((pattern) => [
    `MAP ${pattern}:443 127.0.0.1:${demoSites.httpsPort}`,
    `MAP ${pattern}:80 127.0.0.1:${demoSites.httpPort}`,
  ]);
}

export function createChromiumArguments(
  demoSites: DemoSites | undefined,
  isLive: boolean,
): string[] {
  const hostRules = [
    ...(demoSites ? createHostRules(demoSites, isLive) : []),
    ...(isLive ? [] : ['MAP * ~NOTFOUND', 'EXCLUDE localhost', 'EXCLUDE 127.0.0.1', 'EXCLUDE ::1']),
  ];
  return [
    // Keeps cross-origin frames in the page's process, where its scripts and bindings reach them.
    '--disable-site-isolation-trials',
    '--disable-background-networking',
    '--disable-component-update',
    '--disable-sync',
    '--disable-quic',
    '--disable-gpu',
    // The screencast ignores the emulated scale factor.
    '--force-device-scale-factor=2',
    `--host-resolver-rules=${hostRules.join(', ')}`,
    ...(isLive ? [] : ['--no-proxy-server']),
    ...(demoSites ? [`--ignore-certificate-errors-spki-list=${demoSites.publicKeyHash}`] : []),
  ];
}
