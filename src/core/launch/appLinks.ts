import { z } from 'zod';
import { navigationTargetSchema } from '../notifications/NotificationCenter';

const APP_PROTOCOL = 'aitaskagent:';

export const launchTargetSchema = z.union([
  navigationTargetSchema,
  z.object({ kind: z.literal('home') }),
  z.object({ kind: z.literal('tasks') }),
  z.object({ kind: z.literal('new_task') }),
]);

export type LaunchTarget = z.infer<typeof launchTargetSchema>;

/** Everything that a link can ask for. None of it sends, runs or approves anything. */
export type AppLink =
  { kind: 'draft'; text: string } | { kind: 'open'; target: LaunchTarget } | { kind: 'share' };

export function createTargetUrl(target: LaunchTarget): string {
  return `${APP_PROTOCOL}//open?${new URLSearchParams(target).toString()}`;
}

/** Returns null when `url` is not one of the app's links. */
export function parseAppLink(url: string): AppLink | null {
  if (!URL.canParse(url)) return null;
  const { protocol, hostname, searchParams } = new URL(url);
  if (protocol !== APP_PROTOCOL) return null;
  if (hostname === 'expo-sharing') return { kind: 'share' };
  if (hostname === 'draft') return { kind: 'draft', text: searchParams.get('text') ?? '' };
  if (hostname !== 'open') return null;
  const target = launchTargetSchema.safeParse(Object.fromEntries(searchParams));
  return target.success ? { kind: 'open', target: target.data } : null;
}
