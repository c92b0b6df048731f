const MAX_NAME_LENGTH = 64;
const MAX_PREFIX_LENGTH = 16;
const ROOT_KEYWORDS_TO_OMIT = ['$schema', 'anyOf', 'oneOf', 'allOf'];

function sanitizeName(text: string): string {
  return text.replace(/[^A-Za-z0-9_-]+/g, '_');
}

/** Returns a name that every provider accepts and `usedNames` lacks, and adds it to that set. */
export function reserveToolName(
  serverName: string,
  toolName: string,
  usedNames: Set<string>,
): string {
  const prefix = sanitizeName(serverName.toLowerCase()).slice(0, MAX_PREFIX_LENGTH);
  const baseName = `mcp_${prefix}_${sanitizeName(toolName)}`;
  let name = baseName.slice(0, MAX_NAME_LENGTH);
  for (let count = 2; usedNames.has(name); count++) {
    const suffix = `_${count}`;
    name = baseName.slice(0, MAX_NAME_LENGTH - suffix.length) + suffix;
  }
  usedNames.add(name);
  return name;
}

function expandTypeLists(node: unknown): unknown {
  if (Array.isArray(node)) return node.map(expandTypeLists);
  if (typeof node !== 'object' || node === null) return node;
  const schema = Object.fromEntries(
    Object.entries(node).map(([key, value]) => [key, expandTypeLists(value)]),
  );
  const { type: types, description, ...constraints } = schema;
  if (!Array.isArray(types)) return schema;
  const anyOf = types.map((type: unknown) =>
    type === 'null' ? { type } : { ...constraints, type },
  );
  return description === undefined ? { anyOf } : { description, anyOf };
}

/**
 * Rewrites what some providers reject: a list as `type`, and a root that is not a plain object.
 * The server still validates the arguments against its own schema.
 */
export function toPortableSchema(schema: Record<string, unknown>): Record<string, unknown> {
  const entries = Object.entries(schema).filter(([key]) => !ROOT_KEYWORDS_TO_OMIT.includes(key));
  const root = { properties: {}, ...Object.fromEntries(entries), type: 'object' };
  return expandTypeLists(root) as Record<string, unknown>;
}
