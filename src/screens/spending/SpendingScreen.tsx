import Repeat from 'lucide-react-native/icons/repeat';
import Server from 'lucide-react-native/icons/server';
import { useState, type ReactElement } from 'react';
import { BehaviorSubject, map, switchMap } from 'rxjs';
import { createTitle } from '../../core/chats/createTitle';
import {
  monthlyLimitSetting,
  type MonthlySpending,
  type SpendingTotal,
} from '../../core/spending/SpendingService';
import { Header } from '../../ui/Header';
import { IconTile } from '../../ui/IconTile';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { Skeleton } from '../../ui/Skeleton';
import type { ScreenProps } from '../navigation/routes';
import { ProviderTile } from '../providers/ProviderTile';
import { useProviders } from '../providers/useProviders';
import { useObservable } from '../services/useObservable';
import { useServices } from '../services/useServices';
import { useSetting } from '../services/useSetting';
import { MonthCard } from './MonthCard';
import { MonthlyLimitRow } from './MonthlyLimitRow';
import { useSpendingFormatter } from './useSpendingFormatter';

export function SpendingScreen({ navigation }: ScreenProps<'Spending'>): ReactElement {
  const { spending } = useServices();
  const limitMicros = useSetting(monthlyLimitSetting);
  // One subscription for all months keeps the shown month until the next one has loaded.
  const [monthOffset$] = useState(() => new BehaviorSubject(0));
  const selection = useObservable(
    () =>
      monthOffset$.pipe(
        switchMap((monthOffset) =>
          spending.observeMonth(monthOffset).pipe(map((month) => ({ month, monthOffset }))),
        ),
      ),
    [spending, monthOffset$],
  );
  return (
    <Screen header={<Header title="Spending" onBack={navigation.goBack} />}>
      {selection && limitMicros !== undefined ? (
        <>
          <MonthCard
            {...selection}
            limitMicros={selection.monthOffset === 0 ? limitMicros : null}
            onMonthChange={(monthOffset) => monthOffset$.next(monthOffset)}
          />
          <MonthlyLimitRow limitMicros={limitMicros} />
          <SpendingBreakdown month={selection.month} />
        </>
      ) : (
        <Skeleton />
      )}
    </Screen>
  );
}

function SpendingBreakdown({ month }: { month: MonthlySpending }): ReactElement {
  const providers = useProviders();
  const { formatTotal, formatUnpricedTokens } = useSpendingFormatter();
  const describeUsage = (count: number, noun: string, total: SpendingTotal): string =>
    [`${count} ${noun}${count === 1 ? '' : 's'}`, formatUnpricedTokens(total)]
      .filter(Boolean)
      .join(' · ');
  return (
    <>
      <ListGroup
        title="By provider"
        footer="Estimated from list prices. Stopped replies aren’t counted, and your provider’s bill is what you pay."
      >
        {month.providers.length === 0 && (
          <ListRow
            title="Nothing used in this month"
            subtitle="Each provider appears here after its first reply."
          />
        )}
        {month.providers.map((total) => {
          const provider = providers?.find(({ id }) => id === total.providerId);
          return (
            <ListRow
              key={total.providerId}
              title={provider?.label ?? total.host}
              subtitle={describeUsage(total.requestCount, 'request', total)}
              leading={
                provider ? (
                  <ProviderTile kind={provider.kind} />
                ) : (
                  <IconTile icon={Server} tone="neutral" />
                )
              }
              value={formatTotal(total)}
            />
          );
        })}
      </ListGroup>
      {month.tasks.length > 0 && (
        <ListGroup title="Scheduled tasks" footer="Included in the totals above.">
          {month.tasks.map((total) => (
            <ListRow
              key={total.taskId}
              title={createTitle(total.goal)}
              subtitle={describeUsage(total.runCount, 'check', total)}
              leading={<IconTile icon={Repeat} />}
              value={formatTotal(total)}
            />
          ))}
        </ListGroup>
      )}
    </>
  );
}
