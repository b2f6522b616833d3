const APP = '^apps/mobile/src';

const RULES = [
  {
    name: 'no-cycles',
    from: {},
    to: { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } },
  },
  {
    name: 'shipped-code-imports-no-tooling',
    from: { path: '^(apps|packages)/' },
    to: { path: '^(bench|dev|test|tools)/' },
  },
  {
    name: 'core-imports-only-pure-libraries',
    from: { path: '^packages/core/' },
    to: { pathNot: ['^packages/core/', '^node_modules/(@types/)?(geodesy|suncalc|zod)/'] },
  },
  {
    name: 'apps-share-only-core',
    from: { path: '^apps/([^/]+)/' },
    to: { path: '^apps/', pathNot: '^apps/$1/' },
  },
  {
    name: 'features-are-independent',
    from: { path: `${APP}/features/([^/]+)/` },
    to: { path: `${APP}/features/`, pathNot: `${APP}/features/$1/` },
  },
  {
    name: 'only-routes-import-features',
    from: { path: APP, pathNot: `${APP}/(app|features)/` },
    to: { path: `${APP}/features/` },
  },
  {
    name: 'only-routes-import-the-shell',
    from: { path: APP, pathNot: `${APP}/(app|shell)/` },
    to: { path: `${APP}/shell/` },
  },
  { name: 'nothing-imports-routes', from: { path: APP }, to: { path: `${APP}/app/` } },
  {
    name: 'only-entry-points-import-device',
    from: { path: APP, pathNot: `${APP}/device/` },
    to: { path: `${APP}/device/` },
  },
];

module.exports = {
  forbidden: RULES.map((rule) => ({ ...rule, severity: 'error' })),
  options: {
    doNotFollow: { path: 'node_modules' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'default'],
    },
  },
};
