const forbid = (name, from, to) => ({ name, severity: 'error', from, to });
const api = (folders) => `^backend/src/(${folders})/`;
const app = (folders) => `^frontend/(${folders})/`;
const area = (names) => `^backend/src/(routes|services|repository|models|serializer|batch)/(${names})[/.]`;
const packages = (names) => `node_modules/(${names})/`;
const atRunTime = { dependencyTypesNot: ['type-only'] };

module.exports = {
  forbidden: [
    forbid('no-cycles', {}, { circular: true, viaOnly: atRunTime }),
    forbid('imports-resolve', {}, { couldNotResolve: true, ...atRunTime }),
    forbid(
      'domain-stands-alone',
      { path: '^domain/' },
      { pathNot: ['^domain/', packages('zod|unicode-segmenter|htmlparser2')] },
    ),
    forbid('api-without-app', { path: '^backend/' }, { path: '^frontend/' }),
    forbid('app-without-api', { path: '^frontend/' }, { path: '^backend/' }),

    forbid('routes-and-jobs-call-services', { path: api('routes|batch') }, { path: api('repository') }),
    forbid(
      'routes-and-jobs-see-no-table',
      { path: api('routes|batch') },
      { path: api('models'), ...atRunTime },
    ),
    forbid(
      'services-see-no-request',
      { path: api('services|serializer') },
      { path: [api('routes|batch|areas|cli'), packages('fastify')] },
    ),
    forbid(
      'sql-stays-in-the-repository',
      { path: api('routes|batch|services|serializer') },
      { path: packages('drizzle-orm|pg'), ...atRunTime },
    ),
    forbid(
      'repository-below-services',
      { path: api('repository') },
      { path: api('routes|batch|services|serializer|areas|cli') },
    ),
    forbid(
      'models-at-the-bottom',
      { path: api('models') },
      { path: api('routes|batch|services|serializer|repository|areas|cli') },
    ),

    forbid(
      'account-at-the-bottom',
      { path: area('account') },
      { path: area('money|shop|care|community|family|admin') },
    ),
    forbid(
      'money-below-the-flows',
      { path: area('money') },
      { path: area('shop|care|community|family|admin') },
    ),
    forbid(
      'flows-stand-apart',
      { path: area('shop|care|community') },
      { path: area('shop|care|community|family|admin'), pathNot: area('$2') },
    ),
    forbid(
      'family-and-admin-stand-apart',
      { path: area('family|admin') },
      { path: area('family|admin'), pathNot: area('$2') },
    ),

    forbid('screens-below-navigation', { path: app('screens') }, { path: app('navigation'), ...atRunTime }),
    forbid(
      'screens-fetch-through-hooks',
      { path: app('screens') },
      { path: '^frontend/libs/api/(client|http)' },
    ),
    forbid(
      'components-neither-fetch-nor-navigate',
      { path: app('components') },
      {
        path: [
          app('screens|navigation'),
          '^frontend/libs/api/(client|http)',
          packages('@react-navigation|@tanstack'),
        ],
        ...atRunTime,
      },
    ),
    forbid(
      'libs-below-the-screens',
      { path: app('libs') },
      { path: app('screens|navigation'), ...atRunTime },
    ),
    forbid(
      'api-stores-and-device-below-hooks',
      { path: app('libs/(api|stores|device)') },
      { path: app('libs/hooks|components'), ...atRunTime },
    ),
    forbid('one-client', { pathNot: '^frontend/libs/api/(client|http)' }, { path: packages('axios') }),
    forbid(
      'device-modules-stay-in-device',
      { pathNot: app('libs/device') },
      {
        path: packages(
          'expo-(secure-store|sqlite|location|notifications|image-picker|document-picker|image-manipulator|file-system|sharing)|' +
            '@react-native-async-storage|@react-native-community/datetimepicker',
        ),
      },
    ),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: ['^(domain|backend|frontend)/(dist|test|\\.expo)/', '^frontend/.*\\.js$'] },
    tsPreCompilationDeps: true,
    tsConfig: { fileName: 'tsconfig.imports.json' },
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['react-native', 'import', 'require', 'node', 'default', 'types'],
      mainFields: ['main', 'module', 'react-native', 'types'],
    },
  },
};
