/** A server feature imports only from the levels above its own in this list. */
const FEATURE_LEVELS = [
  ['places', 'photos', 'map'],
  ['accounts'],
  ['auth', 'chefs', 'notifications', 'blocks'],
  ['menus', 'engagements', 'payments'],
  ['orders', 'bookings'],
  ['lifecycle'],
  ['discovery', 'reviews', 'messages', 'earnings'],
  ['operations'],
  ['account-closure'],
];

const FEATURES = '^server/src/features';

const levelRules = FEATURE_LEVELS.map((featureNames, index) => ({
  name: `feature-level-${index + 1}-imports-lower-levels`,
  from: { path: `${FEATURES}/(${featureNames.join('|')})/` },
  to: {
    path: `${FEATURES}/(${FEATURE_LEVELS.slice(index).flat().join('|')})/`,
    pathNot: `${FEATURES}/$1/`,
  },
}));

const rules = [
  { name: 'no-cycles', from: {}, to: { circular: true } },
  { name: 'no-unresolved-imports', from: {}, to: { couldNotResolve: true } },
  {
    name: 'core-imports-no-workspace-or-react',
    from: { path: '^core/' },
    to: { path: '^(server|kit|customer|partner)/|node_modules/(@types/)?(react|expo)' },
  },
  {
    name: 'core-and-apps-import-no-node-builtin',
    from: { path: '^(core|kit|customer|partner)/src/' },
    to: { dependencyTypes: ['core'] },
  },
  {
    name: 'server-imports-only-core',
    from: { path: '^server/' },
    to: { path: '^(kit|customer|partner)/' },
  },
  {
    name: 'kit-imports-only-core',
    from: { path: '^kit/' },
    to: { path: '^(server|customer|partner)/' },
  },
  {
    name: 'apps-import-only-kit-and-core',
    from: { path: '^(customer|partner)/' },
    to: { path: '^(server|customer|partner)/', pathNot: '^$1/' },
  },
  {
    name: 'product-imports-no-tooling',
    from: { path: '^(core|server|kit|customer|partner)/' },
    to: { path: '^(dev|test|bench)/' },
  },
  {
    name: 'features-meet-at-index',
    from: { path: `${FEATURES}/([^/]+)/` },
    to: { path: `${FEATURES}/`, pathNot: [`${FEATURES}/$1/`, `${FEATURES}/[^/]+/index\\.ts$`] },
  },
  {
    name: 'every-feature-has-a-level',
    from: {
      path: `${FEATURES}/[^/]+/`,
      pathNot: `${FEATURES}/(${FEATURE_LEVELS.flat().join('|')})/`,
    },
    to: {},
  },
  ...levelRules,
  {
    name: 'features-import-no-adapter',
    from: { path: FEATURES },
    to: { path: '^server/src/adapters/' },
  },
  {
    name: 'platform-imports-no-feature',
    from: { path: '^server/src/(platform|ports|adapters)/' },
    to: { path: FEATURES },
  },
  { name: 'nothing-imports-a-route', from: {}, to: { path: '^(customer|partner)/src/app/' } },
  {
    name: 'ui-never-fetches',
    from: { path: '^kit/src/ui/' },
    to: { path: '^kit/src/data/|node_modules/(@tanstack|openapi-)' },
  },
];

module.exports = {
  forbidden: rules.map((rule) => ({ severity: 'error', ...rule })),
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^(customer|partner|dev/customer)/(dist|\\.expo)/' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default', 'types'],
      mainFields: ['module', 'main', 'types'],
    },
  },
};
