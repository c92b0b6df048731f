import { build, type Plugin } from 'esbuild';

export const PHONE_PLATFORMS = ['ios', 'android'] as const;
export type PhonePlatform = (typeof PHONE_PLATFORMS)[number];

export interface StartupModule {
  /** Relative to the project root. */
  path: string;
  byteCount: number;
  importedPaths: string[];
}

/** React Native's own sources are written in Flow, which esbuild cannot parse. */
const FLOW_PACKAGES = ['react-native', '@react-native/*'];

const skipDynamicImports: Plugin = {
  name: 'skip-dynamic-imports',
  setup({ onResolve }) {
    onResolve({ filter: /./ }, ({ kind }) =>
      kind === 'dynamic-import' ? { external: true } : null,
    );
  },
};

/**
 * Lists the modules that a launch evaluates, React Native's own excepted. Expo's Metro
 * configuration neither inlines requires nor shakes trees, so that is every static import.
 * The list is an upper bound, because it includes a `require` inside a function.
 */
export async function listStartupModules(
  platform: PhonePlatform,
  entryPath = 'index.ts',
): Promise<StartupModule[]> {
  const { metafile } = await build({
    entryPoints: [entryPath],
    bundle: true,
    write: false,
    metafile: true,
    logLevel: 'silent',
    platform: 'neutral',
    preserveSymlinks: true,
    conditions: ['react-native'],
    mainFields: ['react-native', 'browser', 'main'],
    resolveExtensions: ['.ts', '.tsx', '.mjs', '.js', '.jsx', '.json', '.cjs'].flatMap(
      (extension) => [`.${platform}${extension}`, `.native${extension}`, extension],
    ),
    define: { __DEV__: 'false', 'process.env.NODE_ENV': '"production"' },
    loader: { '.js': 'jsx', '.png': 'empty', '.xml': 'empty', '.ttf': 'empty' },
    external: FLOW_PACKAGES,
    plugins: [skipDynamicImports],
  });
  return Object.entries(metafile.inputs).map(([path, { bytes, imports }]) => ({
    path,
    byteCount: bytes,
    importedPaths: imports.map((edge) => edge.path),
  }));
}
