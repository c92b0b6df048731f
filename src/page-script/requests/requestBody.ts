/** Returns the body as text. A file in form data is represented by its name. */
export function readBodyText(body: unknown): string | Promise<string> {
  if (body instanceof Blob) return body.text();
  if (body instanceof FormData) return encodeFormData(body);
  if (body instanceof ArrayBuffer || ArrayBuffer.isView(body)) {
    return new TextDecoder().decode(body as ArrayBuffer);
  }
  return typeof body === 'string' || body instanceof URLSearchParams ? body.toString() : '';
}

export function encodeFormData(formData: FormData): string {
  const pairs = [...formData].map(([name, value]) => [
    name,
    typeof value === 'string' ? value : value.name,
  ]);
  return new URLSearchParams(pairs).toString();
}

/** A page can change a mutable body while its request waits. */
export function copyBody(body: unknown): unknown {
  if (body instanceof URLSearchParams) return new URLSearchParams(body);
  if (body instanceof ArrayBuffer || ArrayBuffer.isView(body)) return structuredClone(body);
  if (!(body instanceof FormData)) return body;
  const copy = new FormData();
  for (const [name, value] of body) copy.append(name, value);
  return copy;
}
