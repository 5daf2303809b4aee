const shipped = '^(app|server|contract)/src/';
const testFile = '\\.test\\.tsx?$';
const nativeLibraries =
  'node_modules/(expo|expo-[^/]+|burnt|jail-monkey|@sentry|@op-engineering|@react-native-community/netinfo' +
  '|react-native-keychain|react-native-config|react-native-permissions)/';

function forbidImports(name, from, to) {
  return { name, severity: 'error', from: { ...from, pathNot: [testFile, ...(from.pathNot ?? [])] }, to };
}

module.exports = {
  forbidden: [
    forbidImports('no-cycles', {}, { circular: true }),
    forbidImports(
      'shipped-code-has-no-stand-ins',
      { path: shipped },
      { path: '^(dev|e2e|bench|app/test|server/test)/' },
    ),
    forbidImports(
      'contract-needs-only-zod',
      { path: '^contract/' },
      { pathNot: '^contract/|node_modules/zod/' },
    ),
    forbidImports('app-is-separate-from-server', { path: '^app/src/' }, { path: '^server/' }),
    forbidImports('server-is-separate-from-app', { path: '^server/src/' }, { path: '^app/' }),
    forbidImports(
      'only-the-entry-imports-adapters',
      { pathNot: ['^app/src/(main\\.tsx|native/)'] },
      { path: '^app/src/native/' },
    ),
    forbidImports(
      'only-adapters-import-native-libraries',
      { path: '^app/src/', pathNot: ['^app/src/(main\\.tsx|native/)'] },
      { path: nativeLibraries },
    ),
    forbidImports(
      'app-features-are-independent',
      { path: '^app/src/features/([^/]+)/' },
      { path: '^app/src/(features|shell)/', pathNot: '^app/src/features/$1/' },
    ),
    forbidImports(
      'app-layers-do-not-import-features',
      { path: '^app/src/(records|navigation|workspace|session|ports)/' },
      { path: '^app/src/(features|shell)/' },
    ),
    forbidImports(
      'ui-knows-no-domain',
      { path: '^app/src/ui/' },
      { path: '^(contract|app)/', pathNot: '^app/src/ui/|node_modules/' },
    ),
    forbidImports(
      'fleet-has-no-database',
      { path: '^server/src/fleet/' },
      { path: '^server/src/(core|features)/|node_modules/(pg|kysely)/' },
    ),
    forbidImports(
      'core-does-not-import-features',
      { path: '^server/src/core/' },
      { path: '^server/src/features/' },
    ),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^dev/meshcentral/node_modules/' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default'],
      extensions: ['.ts', '.tsx', '.js', '.mjs', '.cjs', '.json'],
    },
  },
};
