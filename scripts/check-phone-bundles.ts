// Exports the app for both phones, which finds imports and syntax that only the web accepts.
import { exportApp } from './expo-export';
import { inProject } from './tools';

// The Hermes compiler has no build for Linux on Arm.
const bytecodeArgs = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];

// One worker: each further one would warm up Babel again, on a core that the tests need.
await exportApp(inProject('.cache', 'phone'), [
  '-p',
  'ios',
  '-p',
  'android',
  '--max-workers=1',
  ...bytecodeArgs,
]);
