import Globe from 'lucide-react-native/icons/globe';
import KeyRound from 'lucide-react-native/icons/key-round';
import Plus from 'lucide-react-native/icons/plus';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactElement } from 'react';
import { parseSiteDomain } from '../../core/sites/parseSiteDomain';
import type { SiteSession } from '../../core/sites/SiteSession';
import { EmptyState } from '../../ui/EmptyState';
import { Header } from '../../ui/Header';
import type { IconComponent } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { TextPromptSheet } from '../../ui/TextPromptSheet';
import type { ScreenProps } from '../navigation/routes';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { useDateFormatter } from '../services/useDateFormatter';
import { useNow } from '../services/useNow';
import { useServices } from '../services/useServices';
import { useSites } from './useSites';

export function SiteListScreen({ navigation }: ScreenProps<'SiteList'>): ReactElement {
  const { sites } = useServices();
  const siteList = useSites();
  const [isAdding, setIsAdding] = useState(false);
  const startAdding = (): void => setIsAdding(true);
  const unprotectedSites = siteList?.filter(({ protection }) => !protection) ?? [];

  async function protectSite(text: string): Promise<string | undefined> {
    const domain = parseSiteDomain(text);
    if (!domain) return 'Enter a site, such as mybank.com';
    return sites.setMarkedProtected(domain, true).then(
      () => undefined,
      () => 'Couldn’t protect that site. Try again.',
    );
  }

  const addButton = <IconButton icon={Plus} label="Protect a site" onPress={startAdding} />;
  return (
    <Screen
      header={<Header title="Site sessions" onBack={navigation.goBack} trailing={addButton} />}
    >
      {siteList?.length === 0 && (
        <EmptyState
          icon={Globe}
          title="No sites yet"
          description="Sites the assistant opens appear here. Each keeps its own sign-in, apart from your other browsers."
          action={{ label: 'Protect a site', onPress: startAdding }}
        />
      )}
      <SiteGroup
        title="Signed in"
        footer="Each site keeps its own sign-in, apart from other sites and your other browsers."
        icon={KeyRound}
        sites={unprotectedSites.filter(({ isSignedIn }) => isSignedIn)}
      />
      <SiteGroup
        title="Protected"
        footer="You sign in yourself every time, and the sign-in is erased when the job ends."
        icon={ShieldCheck}
        sites={siteList?.filter(({ protection }) => protection) ?? []}
      />
      <SiteGroup
        title="Visited"
        icon={Globe}
        sites={unprotectedSites.filter(({ isSignedIn }) => !isSignedIn)}
      />
      {isAdding && (
        <TextPromptSheet
          title="Protect a site"
          label="Site address"
          hint="You’ll sign in there yourself every time."
          inputMode="url"
          initialText=""
          submitLabel="Protect"
          onSubmit={protectSite}
          onClose={() => setIsAdding(false)}
        />
      )}
    </Screen>
  );
}

interface SiteGroupProps {
  title: string;
  footer?: string;
  icon: IconComponent;
  sites: SiteSession[];
}

function SiteGroup({ title, footer, icon, sites }: SiteGroupProps): ReactElement | null {
  const navigation = useAppNavigation();
  const { formatDayAndTime } = useDateFormatter();
  const now = useNow();
  if (sites.length === 0) return null;
  return (
    <ListGroup title={title} footer={footer}>
      {sites.map(({ id, lastUsedAt }) => (
        <ListRow
          key={id}
          title={id}
          subtitle={formatDayAndTime(lastUsedAt, now)}
          icon={icon}
          onPress={() => navigation.navigate('Site', { domain: id })}
        />
      ))}
    </ListGroup>
  );
}
