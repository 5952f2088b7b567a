const { transformSync } = require('esbuild');

exports.process = (source, file, { transformerConfig: { platform } }) =>
  transformSync(source, {
    sourcefile: file,
    loader: /\.(tsx?)$/.exec(file)?.[1] ?? 'jsx',
    format: 'cjs',
    jsx: 'automatic',
    sourcemap: true,
    supported: { 'dynamic-import': false },
    define: { 'process.env.EXPO_OS': JSON.stringify(platform) },
  });
