// Exports the app for both phones, which finds imports and syntax that only the web accepts.
import { execFileSync } from 'node:child_process';
import { exportApp } from './expo-export';
import { filesIn } from './fingerprint';
import { inProject } from './tools';

// The Hermes compiler has no build for Linux on Arm.
const HERMES_BUILDS: Record<string, string> = {
  'linux x64': 'linux64-bin',
  'darwin x64': 'osx-bin',
  'darwin arm64': 'osx-bin',
};

const folder = inProject('.cache', 'phone');
// One worker: each further one would warm up Babel again, on a core that the tests need.
await exportApp(folder, ['-p', 'ios', '-p', 'android', '--max-workers=1', '--no-bytecode', '--no-minify']);

// Compiled here without optimising, which Expo would spend most of a minute on.
const hermes = HERMES_BUILDS[`${process.platform} ${process.arch}`];
const bundles = filesIn(folder).filter((file) => file.endsWith('.js'));
if (bundles.length < 2) throw new Error('A bundle is missing.');
if (hermes) {
  const compiler = inProject('node_modules', 'hermes-compiler', 'hermesc', hermes, 'hermesc');
  for (const bundle of bundles)
    execFileSync(compiler, ['-O0', '-w', '-emit-binary', '-out', `${bundle}.hbc`, bundle], {
      stdio: 'inherit',
    });
}
