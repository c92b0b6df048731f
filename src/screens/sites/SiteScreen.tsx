import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { getHostProtection } from '../../core/sites/getHostProtection';
import type { SiteSession } from '../../core/sites/SiteSession';
import { Header } from '../../ui/Header';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { Toggle } from '../../ui/Toggle';
import type { ScreenProps } from '../navigation/routes';
import { useFailureToast } from '../services/useFailureToast';
import { useServices } from '../services/useServices';
import { useSites } from './useSites';

const SAVE_FAILURE = 'Couldn’t save that. Try again.';

export function SiteScreen({ route, navigation }: ScreenProps<'Site'>): ReactElement {
  const { domain } = route.params;
  const { sites, device } = useServices();
  const reportFailure = useFailureToast();
  const site = useSites()?.find(({ id }) => id === domain);
  const eraseLabel = site?.isSignedIn ? 'Sign out' : 'Erase site data';

  async function signOut(): Promise<void> {
    const isConfirmed = await device.systemUi.showConfirmation({
      title: site?.isSignedIn ? `Sign out of ${domain}?` : `Erase the data of ${domain}?`,
      message: 'Its sign-in, cookies and everything else it stored on this phone are erased.',
      confirmLabel: eraseLabel,
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await sites.signOut(domain);
    navigation.goBack();
  }

  return (
    <Screen header={<Header title={domain} onBack={navigation.goBack} />}>
      {site && (
        <>
          <SiteSettings site={site} />
          <ListGroup>
            <ListRow
              title={eraseLabel}
              icon={LogOut}
              isDestructive
              onPress={() => reportFailure(signOut(), 'Couldn’t erase the site. Try again.')}
            />
          </ListGroup>
        </>
      )}
    </Screen>
  );
}

function SiteSettings({ site }: { site: SiteSession }): ReactElement {
  const { sites } = useServices();
  const reportFailure = useFailureToast();
  const isAlwaysProtected = getHostProtection(site.id) !== null;
  const setProfileConsent = (hasProfileConsent: boolean): void =>
    reportFailure(sites.updateSite(`https://${site.id}`, { hasProfileConsent }), SAVE_FAILURE);
  const setProtected = (isMarked: boolean): void =>
    reportFailure(sites.setMarkedProtected(site.id, isMarked), SAVE_FAILURE);

  return (
    <>
      <ListGroup footer="With “Use my details” off, you’re asked before they’re typed on this site.">
        <ListRow
          title="Status"
          icon={KeyRound}
          value={site.isSignedIn ? 'Signed in' : 'Signed out'}
        />
        <ListRow
          title="Use my details"
          icon={UserRound}
          trailing={
            <Toggle
              label="Use my details"
              isOn={site.hasProfileConsent}
              onChange={setProfileConsent}
            />
          }
        />
      </ListGroup>
      <ListGroup footer="On a protected site you sign in yourself every time, your AI provider sees its pages only if you agree, and the sign-in is erased when the job ends.">
        <ListRow
          title="Mark as protected"
          subtitle={isAlwaysProtected ? 'Always on for banks and governments' : undefined}
          icon={ShieldCheck}
          trailing={
            <Toggle
              label="Mark as protected"
              isOn={site.protection !== null}
              isDisabled={isAlwaysProtected}
              onChange={setProtected}
            />
          }
        />
      </ListGroup>
    </>
  );
}
