// Rolldown bundles the web app, because Metro keeps the whole of each library, and puts what two lazy
// parts share into the first download.
import { mkdir, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { build, type OutputChunk, type Plugin } from 'rolldown';
import { inProject } from '../tools';
import { CLASSIC_SCRIPTS, filesOf, lazyParts } from './classic-scripts';
import { webFonts } from './fonts';
import { iconsInUse } from './icons';
import { MARK, pageFiles, picture } from './page';
import { serviceWorker } from './service-worker';

// A `.pwa` file replaces its namesake here alone; a `.web` file also does in development.
const EXTENSIONS = ['.pwa', '.web', ''].flatMap((kind) => ['.tsx', '.ts', '.js'].map((end) => kind + end));

// The tables that fold other scripts for search, and the time zones. Few users need them, so none stores them ahead.
const SELDOM_NEEDED = /node_modules\/(any-ascii|@vvo\/tzdb)\//;

const replacing = (id: RegExp, code: string): Plugin => ({
  name: `replacing ${id}`,
  load: { filter: { id }, handler: () => code },
});

// The app draws its own headers. The navigators' would add 10 kB to the first download.
const withoutNavigationHeaders = replacing(
  /\/@react-navigation\/elements\/.*\/Header(BackButton)?\.js$/,
  `export function Header() { throw new Error('The web build leaves out navigation headers.'); }
   export const HeaderBackButton = Header;`,
);

const pictures: Plugin = {
  name: 'pictures',
  load: {
    filter: { id: /\.png$/ },
    handler(file) {
      const { path, content } = file.endsWith('/assets/mark.png') ? MARK : picture(file);
      this.emitFile({ type: 'asset', fileName: path, source: content });
      return { code: `module.exports = '/${path}';`, moduleType: 'js' };
    },
  },
};

/** Writes the web app into a folder. `settings` are the EXPO_PUBLIC_ variables. */
export async function bundleWeb(outDir: string, settings: Record<string, string | undefined>): Promise<void> {
  const icons = iconsInUse();
  const environment = { EXPO_PUBLIC_SENTRY_DSN: '', ...settings, NODE_ENV: 'production', EXPO_OS: 'web' };
  const { output } = await build({
    cwd: inProject('app'),
    input: 'index.ts',
    platform: 'browser',
    write: false,
    plugins: [
      pictures,
      replacing(/\/Ionicons\.json$/, JSON.stringify(icons)),
      lazyParts,
      withoutNavigationHeaders,
    ],
    // React Native's libraries ship JSX in .js files, and re-export types as if they were values.
    moduleTypes: { '.js': 'jsx' },
    shimMissingExports: true,
    onLog(level, log, report) {
      if (log.code === 'UNRESOLVED_IMPORT') report('error', log);
      else if (!log.message.includes('node_modules')) report(level, log);
    },
    resolve: {
      extensions: [...EXTENSIONS, '.mjs', '.json'],
      alias: { 'react-native': 'react-native-web' },
    },
    transform: {
      target: ['chrome91', 'firefox90', 'safari15'],
      define: {
        __DEV__: 'false',
        global: 'globalThis',
        'process.env': '{}',
        ...Object.fromEntries(
          Object.entries(environment).map(([name, value]) => [`process.env.${name}`, JSON.stringify(value)]),
        ),
      },
    },
    output: {
      ...CLASSIC_SCRIPTS,
      minify: true,
      comments: false,
      entryFileNames: 'assets/app-[hash].js',
      chunkFileNames: 'assets/[name]-[hash].js',
      codeSplitting: {
        groups: [
          // They change less often than the app, so an update can leave them on the device.
          { name: 'libraries', tags: ['$initial'], test: /node_modules/ },
          { name: 'app', tags: ['$initial'] },
          { name: 'search-tables', test: /any-ascii|domain\/src\/search-fold/ },
          { name: 'shared', minShareCount: 2 },
        ],
      },
    },
  });

  const chunks = output.filter((file): file is OutputChunk => file.type === 'chunk');
  const firstScripts = filesOf(
    output[0].fileName,
    Object.fromEntries(chunks.map((chunk) => [chunk.fileName, chunk])),
  );
  const fonts = await webFonts(Object.values(icons));
  const page = pageFiles(firstScripts.reverse(), fonts);
  const stored = [
    ...chunks
      .filter(({ moduleIds }) => !moduleIds.some((id) => SELDOM_NEEDED.test(id)))
      .map((chunk) => chunk.fileName),
    ...[MARK, ...fonts.filter((font) => font.isEssential)].map(({ path }) => path),
  ];
  const bundled = output.map((file) => ({
    path: file.fileName,
    content: file.type === 'chunk' ? file.code : file.source,
  }));

  for (const { path, content } of [...bundled, ...fonts, ...page, await serviceWorker(page[0], stored)]) {
    await mkdir(dirname(join(outDir, path)), { recursive: true });
    await writeFile(join(outDir, path), content);
  }
}
