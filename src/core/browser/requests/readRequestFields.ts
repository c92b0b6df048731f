export interface RequestField {
  /** The last key on the path to the value. Empty for a body that is plain text. */
  name: string;
  value: string;
}

/** Returns the values of a JSON, URL-encoded or plain-text body. */
export function readRequestFields(body: string): RequestField[] {
  try {
    // Socket.IO puts a packet type before its JSON.
    return flattenJson(JSON.parse(body.replace(/^\d+(?=[[{])/, '')), '');
  } catch {
    if (!/^[^\s=&]+=/.test(body)) return body ? [{ name: '', value: body }] : [];
    return [...new URLSearchParams(body)].map(([name, value]) => ({ name, value }));
  }
}

function flattenJson(value: unknown, name: string): RequestField[] {
  if (Array.isArray(value)) return value.flatMap((item) => flattenJson(item, name));
  if (typeof value !== 'object') return [{ name, value: `${value as string | number | boolean}` }];
  return Object.entries(value ?? {}).flatMap(([key, item]) => flattenJson(item, key));
}

/** Turns a path or an identifier such as `/api/placeOrder` into lowercase words. */
export function splitWords(identifier: string): string {
  return identifier
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .replace(/[^A-Za-z\d]+/g, ' ')
    .trim()
    .toLowerCase();
}
