/** The imperative, progressive and past forms of the verb that leads to a state. */
const VERBS: Record<string, [string, string, string]> = {
  on: ['Turn on', 'Turning on', 'Turned on'],
  off: ['Turn off', 'Turning off', 'Turned off'],
  locked: ['Lock', 'Locking', 'Locked'],
  unlocked: ['Unlock', 'Unlocking', 'Unlocked'],
  open: ['Open', 'Opening', 'Opened'],
  closed: ['Close', 'Closing', 'Closed'],
};

/** Words a change for the user, such as "Lock Front door" or "Set Floor lamp to 40%". */
export function describeCommand(
  accessoryName: string,
  state: string,
): Record<'actionLabel' | 'command' | 'active' | 'done', string> {
  const verbs = VERBS[state];
  const [imperative, progressive, past] = verbs ?? ['Set', 'Setting', 'Set'];
  const suffix = verbs ? '' : ` to ${state}`;
  return {
    actionLabel: imperative + suffix,
    command: `${imperative} ${accessoryName}${suffix}`,
    active: `${progressive} ${accessoryName}${suffix}`,
    done: `${past} ${accessoryName}${suffix}`,
  };
}
