import type { ReactElement } from 'react';
import type { IntegrationName } from '../../core/integrations/integrationGrants';
import { Header } from '../../ui/Header';
import { ListGroup } from '../../ui/ListGroup';
import { Screen } from '../../ui/Screen';
import { Skeleton } from '../../ui/Skeleton';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import type { ScreenProps } from '../navigation/routes';
import { IntegrationRow } from './IntegrationRow';
import { useGrants } from './useGrants';

const GROUPS: { title: string; names: IntegrationName[]; footer?: string }[] = [
  { title: 'Your day', names: ['calendar', 'reminders', 'contacts'] },
  { title: 'Getting around', names: ['maps', 'weather'] },
  {
    title: 'You and your home',
    names: ['health', 'music', 'home', 'files'],
    footer: 'Turning one off also withdraws what you allowed your AI providers to see.',
  },
];

export function IntegrationsScreen({ navigation }: ScreenProps<'Integrations'>): ReactElement {
  const grants = useGrants();
  return (
    <Screen header={<Header title="Integrations" onBack={navigation.goBack} />}>
      <Text variant="small" color="textSecondary" style={{ paddingHorizontal: SPACING.lg }}>
        The assistant asks before it first shares any of these with an AI provider, and before it
        adds or changes anything.
      </Text>
      {GROUPS.map(({ title, names, footer }) =>
        grants ? (
          <ListGroup key={title} title={title} footer={footer}>
            {grants
              .filter(({ name }) => names.includes(name))
              .map((grant) => (
                <IntegrationRow key={grant.name} {...grant} />
              ))}
          </ListGroup>
        ) : (
          <Skeleton key={title} rowCount={names.length} />
        ),
      )}
    </Screen>
  );
}
