// Bundles the web app into the folder that its argument names. It uses Vite, because Metro keeps the
// whole of each library, and puts what two lazy parts share into the first download.
import { build, type Plugin } from 'vite';
import { inProject } from '../tools';
import { webFonts } from './fonts';
import { iconsInUse } from './icons';
import { completePage } from './page';
import { SEARCH_TABLES, writeServiceWorker } from './service-worker';

// A `.pwa` file replaces its namesake here alone; a `.web` file also does in development.
const EXTENSIONS = ['.pwa', '.web', ''].flatMap((kind) => ['.tsx', '.ts', '.js'].map((end) => kind + end));

const picturesByRequire: Plugin = {
  name: 'pictures-by-require',
  transform: {
    filter: { id: /\/app\/src\/.*\.png$/ },
    handler: (code) => code.replace('export default', 'module.exports ='),
  },
};

const onlyTheseIcons = (icons: Record<string, number>): Plugin => ({
  name: 'icons-in-use',
  load: { filter: { id: /\/Ionicons\.json$/ }, handler: () => JSON.stringify(icons) },
});

const [outDir = ''] = process.argv.slice(2);
const icons = iconsInUse();
const fonts = await webFonts(Object.values(icons));
const { EXPO_PUBLIC_API_URL = '', EXPO_PUBLIC_SENTRY_DSN = '' } = process.env;
const environment = { NODE_ENV: 'production', EXPO_OS: 'web', EXPO_PUBLIC_API_URL, EXPO_PUBLIC_SENTRY_DSN };
await build({
  root: inProject('app', 'public'),
  configFile: false,
  publicDir: false,
  logLevel: 'error',
  plugins: [picturesByRequire, onlyTheseIcons(icons), completePage(fonts)],
  oxc: { jsx: { development: false } },
  define: {
    __DEV__: false,
    global: 'globalThis',
    ...Object.fromEntries(
      Object.entries(environment).map(([name, value]) => [`process.env.${name}`, JSON.stringify(value)]),
    ),
  },
  resolve: {
    extensions: [...EXTENSIONS, '.mjs', '.json'],
    alias: {
      '@': inProject('app', 'src'),
      'react-native': 'react-native-web',
      // Its published CommonJS requires the whole of react-native-web.
      '@shopify/flash-list': '@shopify/flash-list/src',
    },
  },
  build: {
    outDir,
    emptyOutDir: true,
    target: ['chrome91', 'firefox90', 'safari15'],
    assetsInlineLimit: 0,
    reportCompressedSize: false,
    rolldownOptions: {
      // React Native's libraries ship JSX in .js files, and re-export types as if they were values.
      moduleTypes: { '.js': 'jsx' },
      shimMissingExports: true,
      output: {
        // The libraries change less often than the app, so an update leaves them in the browser's cache.
        codeSplitting: {
          groups: [
            { name: SEARCH_TABLES, test: /any-ascii/ },
            { name: 'libraries', tags: ['$initial'], test: /node_modules/ },
            { name: 'app', tags: ['$initial'] },
          ],
        },
      },
    },
  },
});
await writeServiceWorker(outDir, fonts);
