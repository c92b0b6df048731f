const REACT_AND_DEVICE_PACKAGES =
  'node_modules/(react|react-dom|[^/]*react-native[^/]*|expo|expo-[^/]+|@expo|@react-navigation|@shopify|@kingstinct)/';
const DEVICE_PACKAGES =
  'node_modules/(expo-(?!status-bar/|splash-screen/)[^/]+|@kingstinct|react-native-(notify-kit|health-connect|android-widget))/';

/** Forbids `src/<layer>` from importing project files outside itself and `allowedPaths`. */
function restrictLayer(layer, allowedPaths) {
  return {
    name: `${layer}-imports`,
    severity: 'error',
    from: { path: `^src/${layer}/` },
    to: { path: '^(src|modules)/', pathNot: [`^src/${layer}/`, ...allowedPaths] },
  };
}

module.exports = {
  forbidden: [
    restrictLayer('core', []),
    restrictLayer('ui', []),
    restrictLayer('screens', ['^src/(core|ui)/']),
    restrictLayer('platform', ['^src/core/', '^modules/']),
    restrictLayer('page-script', ['^src/core/browser/']),
    restrictLayer('app', ['^src/(core|screens|ui)/']),
    {
      name: 'core-is-plain-typescript',
      severity: 'error',
      from: { path: '^src/(core|page-script)/' },
      to: { path: REACT_AND_DEVICE_PACKAGES },
    },
    {
      name: 'device-packages-only-in-platform',
      severity: 'error',
      from: { path: '^src/(app|screens|ui)/' },
      to: { path: DEVICE_PACKAGES },
    },
    {
      name: 'no-development-code',
      severity: 'error',
      from: {},
      to: { path: '^(dev|test|bench|scripts)/' },
    },
    { name: 'no-node-builtins', severity: 'error', from: {}, to: { dependencyTypes: ['core'] } },
    { name: 'no-cycles', severity: 'error', from: {}, to: { circular: true } },
    { name: 'no-unresolved', severity: 'error', from: {}, to: { couldNotResolve: true } },
  ],
  options: {
    exclude: { path: '\\.test\\.tsx?$' },
    doNotFollow: { path: '^(node_modules|dev|test|bench|scripts)/' },
    tsPreCompilationDeps: true,
    tsConfig: { fileName: 'tsconfig.json' },
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['react-native', 'import', 'require', 'default', 'types'],
      mainFields: ['react-native', 'module', 'main', 'types'],
    },
  },
};
