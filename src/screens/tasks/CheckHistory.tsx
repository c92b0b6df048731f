import { useState, type ReactElement } from 'react';
import { BehaviorSubject, map, switchMap } from 'rxjs';
import { formatCost } from '../../core/money/formatCost';
import type { TaskCheck } from '../../core/tasks/TaskCheck';
import { Button } from '../../ui/Button';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { TONE_COLORS } from '../../ui/theme';
import { useDateFormatter } from '../services/useDateFormatter';
import { useNow } from '../services/useNow';
import { useObservable } from '../services/useObservable';
import { useServices } from '../services/useServices';
import { CHECK_STYLES } from './checkStyles';

const PAGE_SIZE = 10;

export function CheckHistory({ taskId }: { taskId: string }): ReactElement | null {
  const { tasks, device } = useServices();
  const { formatDayAndTime } = useDateFormatter();
  const now = useNow();
  const [limit$] = useState(() => new BehaviorSubject(PAGE_SIZE));
  const page = useObservable(
    () =>
      limit$.pipe(
        switchMap((limit) =>
          tasks
            .observeChecks(taskId, limit + 1)
            .pipe(
              map((checks) => ({ checks: checks.slice(0, limit), hasMore: checks.length > limit })),
            ),
        ),
      ),
    [tasks, taskId, limit$],
  );
  if (!page || page.checks.length === 0) return null;

  function describeCheck(check: TaskCheck): string {
    const cost =
      check.tokenCount > 0 ? formatCost(check, device.locale.languageTag) : 'no model cost';
    const facts =
      formatDayAndTime(check.ranAt, now) + (check.state === 'skipped' ? '' : ` · ${cost}`);
    return check.quote ? `“${check.quote}”\n${facts}` : facts;
  }

  return (
    <>
      <ListGroup title="History">
        {page.checks.map((check) => {
          const { icon, tone } = CHECK_STYLES[check.state];
          const iconColor = tone === 'neutral' ? 'textSecondary' : TONE_COLORS[tone].foreground;
          return (
            <ListRow
              key={check.id}
              icon={icon}
              iconColor={iconColor}
              title={check.summary}
              subtitle={describeCheck(check)}
            />
          );
        })}
      </ListGroup>
      {page.hasMore && (
        <Button
          label="Show earlier checks"
          variant="plain"
          size="small"
          onPress={() => limit$.next(limit$.value + 2 * PAGE_SIZE)}
        />
      )}
    </>
  );
}
