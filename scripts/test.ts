// Runs every check, also after one has failed, and ends with the sum. Arguments choose checks by name.
import { existsSync, mkdirSync, readFileSync, rmSync } from 'node:fs';
import { constants, setPriority } from 'node:os';
import type { z } from 'zod';
import { succeeded } from '#server/launcher/system/child-exit';
import { buildServer } from './build-server';
import { buildWeb } from './build-web';
import { setUpForTests } from './test-setup';
import { jestReport, playwrightReport, type Tally } from './test-tally';
import { inProject, spawnTool } from './tools';

interface Check {
  name: string;
  /** Throws on failure. A test runner writes its JSON to `reportFile`. */
  run(reportFile: string): Promise<void>;
  report?: z.ZodType<Tally>;
}

const tool = (...args: Parameters<typeof spawnTool>): Promise<void> => succeeded(spawnTool(...args));

/** For a check that no time limit can fail: it gets the processor only while the tests leave it idle. */
function inSpareTime(name: string, args: string[]): Promise<void> {
  const child = spawnTool(name, args);
  if (child.pid) setPriority(child.pid, constants.priority.PRIORITY_LOW);
  return succeeded(child);
}

const build = (): Promise<void> => buildServer().then(buildWeb);

/** The lanes run side by side, and the checks of one lane in turn. */
const LANES: Check[][] = [
  [
    { name: 'build', run: build },
    {
      name: 'browser',
      run: async (file) => {
        await build();
        await tool('playwright', ['test', '-c', 'e2e', '--forbid-only', '--reporter=list,json'], {
          env: { PLAYWRIGHT_JSON_OUTPUT_FILE: file },
        });
      },
      report: playwrightReport,
    },
  ],
  [
    {
      name: 'server',
      run: (file) =>
        tool('vitest', [
          'run',
          '--maxWorkers=50%',
          '--reporter=default',
          '--reporter=json',
          `--outputFile.json=${file}`,
        ]),
      report: jestReport,
    },
    {
      name: 'app',
      run: (file) => tool('jest', ['--ci', '--json', `--outputFile=${file}`], { cwd: 'app' }),
      report: jestReport,
    },
  ],
  [
    { name: 'format', run: () => inSpareTime('prettier', ['--check', '.']) },
    { name: 'server-types', run: () => inSpareTime('tsc', ['-p', '.']) },
    { name: 'app-types', run: () => inSpareTime('tsc', ['-p', 'app']) },
    { name: 'lint', run: () => inSpareTime('eslint', ['.', '--max-warnings=0']) },
  ],
  [{ name: 'phone-bundles', run: () => inSpareTime('tsx', ['scripts/check-phone-bundles.ts']) }],
];

/** A check that fails with no failed test to show for it counts as one failure. */
async function runCheck({ name, run, report }: Check): Promise<Tally> {
  console.log(`\n== ${name}`);
  const reportFile = inProject('.cache', 'reports', `${name}.json`);
  rmSync(reportFile, { force: true });
  const started = performance.now();
  const completed = await run(reportFile).then(
    () => true,
    (error: Error) => (console.error(error.message), false),
  );
  const tally =
    report && existsSync(reportFile)
      ? report.parse(JSON.parse(readFileSync(reportFile, 'utf8')))
      : { passed: 0, failed: 0 };
  const sound = completed && (!report || tally.passed > 0);
  const failed = Math.max(tally.failed, sound ? 0 : 1);
  console.log(
    `== ${name}: ${failed ? 'FAILED' : 'ok'} in ${Math.round((performance.now() - started) / 1000)} s`,
  );
  return { passed: tally.passed, failed };
}

const names = LANES.flat().map(({ name }) => name);
const chosen = process.argv.length > 2 ? process.argv.slice(2) : names;
if (!chosen.every((name) => names.includes(name))) throw new Error(`The checks are: ${names.join(', ')}.`);

await setUpForTests();
mkdirSync(inProject('.cache', 'reports'), { recursive: true });
const total: Tally = { passed: 0, failed: 0 };
const failedChecks: string[] = [];

async function runInTurn(checks: Check[]): Promise<void> {
  for (const check of checks.filter(({ name }) => chosen.includes(name))) {
    const { passed, failed } = await runCheck(check);
    total.passed += passed;
    total.failed += failed;
    if (failed) failedChecks.push(check.name);
  }
}

await Promise.all(LANES.map(runInTurn));
if (failedChecks.length) console.log(`\nFailed checks: ${failedChecks.join(', ')}`);
console.log(`\n${total.passed} passed, ${total.failed} failed`);
process.exitCode = total.failed ? 1 : 0;
