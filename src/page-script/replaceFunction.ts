type UnknownFunction = (...parameters: unknown[]) => unknown;

/** A proxy keeps the function's name, length and native `toString`. */
export function replaceFunction<Owner extends object>(
  owner: Owner,
  name: string,
  replacement: (original: UnknownFunction, parameters: unknown[], receiver: Owner) => unknown,
): void {
  const proxy = new Proxy(Reflect.get(owner, name) as UnknownFunction, {
    apply: (original, receiver: Owner, parameters: unknown[]) =>
      replacement(original.bind(receiver), parameters, receiver),
  });
  Reflect.set(owner, name, proxy);
}
