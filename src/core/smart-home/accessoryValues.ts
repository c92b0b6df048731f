import type { AccessoryProperty } from './SmartHome';

type PropertyDefinition = { label: string } &
  /** The index of a state is its HomeKit value. `reportedStates` follow and cannot be set. */
  (
    | { states: string[]; reportedStates?: string[] }
    /** A property without `range` is read-only. */
    | { unit: string; range?: [number, number] }
  );

const PROPERTIES: Record<AccessoryProperty, PropertyDefinition> = {
  power: { label: 'Power', states: ['off', 'on'] },
  brightness: { label: 'Brightness', unit: '%', range: [0, 100] },
  temperature: { label: 'Temperature', unit: '°C', range: [10, 38] },
  measured_temperature: { label: 'Temperature', unit: '°C' },
  position: { label: 'Position', unit: '% open', range: [0, 100] },
  lock: { label: 'Lock', states: ['unlocked', 'locked'], reportedStates: ['jammed'] },
  door: {
    label: 'Door',
    states: ['open', 'closed'],
    reportedStates: ['opening', 'closing', 'stopped'],
  },
  alarm: {
    label: 'Alarm',
    states: ['home', 'away', 'night', 'off'],
    reportedStates: ['triggered'],
  },
};

export function isAccessoryProperty(name: string): name is AccessoryProperty {
  return Object.keys(PROPERTIES).includes(name);
}

export function formatAccessoryValue(property: AccessoryProperty, value: number | null): string {
  const definition = PROPERTIES[property];
  if (value === null) return 'unknown';
  if ('unit' in definition) return `${Math.round(value * 10) / 10}${definition.unit}`;
  return [...definition.states, ...(definition.reportedStates ?? [])][value] ?? 'unknown';
}

/** Returns for example "Brightness: 40%", or "Locked" for a state that names its property. */
export function describeAccessoryValue(property: AccessoryProperty, value: number | null): string {
  const text = formatAccessoryValue(property, value);
  return (property === 'lock' || property === 'door') && text !== 'unknown'
    ? text.charAt(0).toUpperCase() + text.slice(1)
    : `${PROPERTIES[property].label}: ${text}`;
}

/** Throws an error that names the accepted values. */
export function parseAccessoryValue(property: AccessoryProperty, text: string): number {
  const definition = PROPERTIES[property];
  if ('states' in definition) {
    const value = definition.states.indexOf(text.toLowerCase());
    if (value >= 0) return value;
    throw new Error(`${property} must be one of ${definition.states.join(', ')}, received ${text}`);
  }
  if (!definition.range) throw new Error(`${property} is read-only`);
  const [min, max] = definition.range;
  const value = Number(text.replace(definition.unit, ''));
  if (value >= min && value <= max) return value;
  throw new Error(`${property} must be ${min} to ${max} (${definition.unit}), received ${text}`);
}
