const TEST = '\\.test\\.tsx?$';
const OURS = '^(src|server|conform|preview|e2e|scripts|bench)/';

/** Code under `from` may import, of our own code, only what `allowed` matches. */
const only = (name, from, allowed) => ({
  name,
  severity: 'error',
  from: { path: from, pathNot: TEST },
  to: { path: OURS, pathNot: allowed },
});

module.exports = {
  forbidden: [
    only('app', '^src/App', '^src/'),
    only('screens', '^src/screens/', '^src/(screens|components|store|utils)/'),
    only('store', '^src/store/', '^src/(store|utils)/'),
    only('components', '^src/components/', '^src/(components|utils)/'),
    only('utils', '^src/utils/', '^src/utils/'),
    only('domain', '^src/utils/domain/', '^src/utils/domain/'),
    only(
      'server',
      '^server/',
      '^(server/|src/utils/(domain/|api/(schemas|endpoints|json|limits)\\.ts))',
    ),
    {
      name: 'sync-knows-no-commands',
      severity: 'error',
      from: { path: '^src/store/(sync|persist)/' },
      to: { path: '^src/store/commands/' },
    },
    {
      name: 'roles-never-meet',
      severity: 'error',
      from: { path: '^src/screens/(courier|warehouse)/' },
      to: { path: '^src/screens/(courier|warehouse)/', pathNot: '^src/screens/$1/' },
    },
    {
      name: 'domain-is-pure',
      severity: 'error',
      from: { path: '^src/utils/domain/', pathNot: TEST },
      to: { pathNot: '^(src/|node_modules/(libphonenumber-js|moment)/)' },
    },
    {
      name: 'twins-only-at-the-device-edge',
      severity: 'error',
      from: {
        path: '\\.web\\.tsx?$',
        pathNot: '^src/(utils/device|components/(camera|handheld))/',
      },
      to: {},
    },
    { name: 'no-cycles', severity: 'error', from: {}, to: { circular: true } },
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'default'],
    },
  },
};
