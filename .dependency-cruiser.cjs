const program = '(core|server|adapters|app|console)';
const forbid = (name, from, to) => ({ name, severity: 'error', from, to });

module.exports = {
  forbidden: [
    forbid('no-cycles', {}, { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } }),
    forbid('source-never-imports-tooling', { path: `^${program}/` }, { path: '^(dev|test|bench)/' }),
    forbid(
      'programs-meet-only-in-core',
      { path: `^${program}/` },
      { path: `^${program}/`, pathNot: '^($1|core)/' },
    ),
    forbid(
      'core-has-no-io-and-no-react',
      { path: '^core/' },
      { path: '^(node:|fs|http|node_modules/react)' },
    ),
    forbid(
      'foundations-know-no-feature',
      { path: '^(server)/src/(content|db|http|imports|jobs|services)/' },
      { path: '^$1/src/features/' },
    ),
    forbid(
      'app-foundations-know-no-feature',
      { path: '^(app|console)/src/(data|device|session|shell|ui)/' },
      { path: '^$1/src/features/' },
    ),
    forbid(
      'ui-knows-no-data',
      { path: '^app/src/ui/' },
      { path: '^app/src/(data|session|shell)/|@tanstack' },
    ),
    forbid(
      'native-modules-stay-in-the-native-device',
      { path: '^app/src/', pathNot: '^app/src/device/native/' },
      { path: 'node_modules/(expo|@maplibre/maplibre-react-native)' },
    ),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^[a-z]+/(dist|generated|ios|android)/' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default'],
    },
  },
};
