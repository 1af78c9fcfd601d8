const APP = '^apps/mobile/src';

/** From the top down. A layer imports only the layers after it. */
const APP_LAYERS = ['app', 'shell', 'features', 'common', 'store|api|ui|i18n|device'];

const layerRules = APP_LAYERS.slice(1).map((layer, index) => ({
  name: 'no-import-from-higher-layer',
  severity: 'error',
  from: { path: `${APP}/(${layer})/` },
  to: { path: `${APP}/(${APP_LAYERS.slice(0, index + 1).join('|')})/` },
}));

export default {
  forbidden: [
    ...layerRules,
    {
      name: 'no-import-between-features',
      comment: 'Link to the other feature by route, or move the shared module to common/.',
      severity: 'error',
      from: { path: `${APP}/features/([^/]+)/` },
      to: { path: `${APP}/features/`, pathNot: `${APP}/features/$1/` },
    },
    { name: 'no-directory-cycle', severity: 'error', scope: 'folder', from: {}, to: { circular: true } },
    { name: 'no-module-cycle', severity: 'error', from: {}, to: { circular: true } },
  ],
  options: {
    includeOnly: '^(apps|packages)/[^/]+/src/',
    exclude: '\\.test\\.tsx?$',
    tsPreCompilationDeps: true,
    tsConfig: { fileName: 'tsconfig.json' },
  },
};
