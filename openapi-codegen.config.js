// Routes that browsers, providers and operators call, not the app.
const EXCLUDED_PATH_PATTERN = /^\/(auth\/google\/|webhooks|health|metrics)/;

/** @type {import('@rtk-query/codegen-openapi').ConfigFile} */
module.exports = {
  schemaFile: './server/openapi.json',
  apiFile: './src/apis/baseApi.ts',
  apiImport: 'baseApi',
  outputFile: './src/apis/generatedApi.ts',
  exportName: 'generatedApi',
  hooks: {queries: true, lazyQueries: true, mutations: true},
  encodePathParams: true,
  useUnknown: true,
  // These POST routes only read.
  endpointOverrides: [
    {pattern: ['previewRule', 'previewPresets'], type: 'query'},
  ],
  filterEndpoints: (_name, {path}) => !EXCLUDED_PATH_PATTERN.test(path),
};
