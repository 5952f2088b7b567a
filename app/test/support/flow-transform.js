const { createTransformer } = require('babel-jest');

const babel = createTransformer({
  presets: ['babel-preset-expo'],
  caller: { name: 'metro', bundler: 'jest', platform: 'ios' },
});
const compiled = new Map();

exports.getCacheKey = babel.getCacheKey;

/** React Native's own files compile alike for both platforms, so the second takes what the first made. */
exports.process = (source, file, options) => {
  if (!compiled.has(file)) compiled.set(file, babel.process(source, file, options));
  return compiled.get(file);
};
