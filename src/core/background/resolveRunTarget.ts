import { firstValueFrom } from 'rxjs';
import type { NavigationTarget } from '../notifications/NotificationCenter';
import type { RunService } from '../runs/RunService';
import { getRunTarget } from './getRunTarget';

/**
 * A notification or a widget can outlive its prompt, for example when the process was killed. The
 * run's chat then says what happened. Other targets are returned unchanged.
 */
export async function resolveRunTarget<Target extends object>(
  runs: RunService,
  target: Target,
): Promise<Target | NavigationTarget> {
  if (!('runId' in target)) return target;
  const run = await firstValueFrom(runs.observeRun(String(target.runId)));
  return run?.chatId ? getRunTarget(run) : target;
}
