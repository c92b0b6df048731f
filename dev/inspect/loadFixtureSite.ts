import { readFileSync, statSync } from 'node:fs';
import { extname, join, resolve } from 'node:path';
import { pathToFileURL } from 'node:url';
import type { DemoSite, SiteResponse } from '../sites/DemoSite';

const MEDIA_TYPES: Record<string, string> = {
  '.css': 'text/css',
  '.js': 'text/javascript',
  '.json': 'application/json',
  '.svg': 'image/svg+xml',
};

function serveFile(directory: string, pathname: string): SiteResponse {
  const path = [pathname, `${pathname}.html`, `${pathname}/index.html`]
    .map((candidate) => join(directory, candidate))
    .find((candidate) => statSync(candidate, { throwIfNoEntry: false })?.isFile());
  if (!path) return { status: 404, body: '<h1>Not found</h1>' };
  const mediaType = MEDIA_TYPES[extname(path)];
  return { body: readFileSync(path), headers: mediaType ? { 'content-type': mediaType } : {} };
}

/** Loads `HOST=PATH`, where PATH is a directory of files or a module exporting `handleRequest`. */
export async function loadFixtureSite(definition: string): Promise<DemoSite> {
  const [, host, path] = /^([\w.-]+)=(.+)$/.exec(definition) ?? [];
  if (!host || !path) throw new Error(`--site must be HOST=PATH, received ${definition}`);
  if (statSync(path).isDirectory()) {
    return { host, handleRequest: ({ url }) => serveFile(path, url.pathname) };
  }
  return { ...((await import(pathToFileURL(resolve(path)).href)) as DemoSite), host };
}
