import { formatCost } from '../../core/money/formatCost';
import type { Run } from '../../core/runs/Run';

/** Returns for example "6 steps · 14 s · $0.004". An unknown price shows tokens. */
export function formatRunTotals(run: Run, languageTag: string): string {
  const seconds = Math.max(1, Math.round(run.activeMs / 1000));
  return [
    run.stepCount === 1 ? '1 step' : `${run.stepCount} steps`,
    seconds < 120 ? `${seconds} s` : `${Math.round(seconds / 60)} min`,
    formatCost(run, languageTag),
  ].join(' · ');
}
