// Every check, or only those named: `npm test -- lint server`.
import { spawnSync } from 'node:child_process';
import { postgresPrograms } from '../server/testing/postgresServer';
import { findChromium } from './findProgram';

const vitest = (...projects: string[]) =>
  `vitest run ${projects.map(project => `--project ${project}`).join(' ')}`;

const CHECKS: Record<string, { command: string; lacks?: string | false }> = {
  lint: { command: 'npm run -s lint' },
  types: { command: 'npm run -s typecheck' },
  server: { command: vitest('core', 'scripts', 'server') },
  postgres: {
    command: vitest('server-postgres'),
    lacks: !postgresPrograms && 'PostgreSQL is not installed.',
  },
  app: { command: 'jest --maxWorkers 50%' },
  browser: {
    command: `${vitest('browser')} --maxWorkers 50%`,
    lacks:
      !findChromium() &&
      'Chromium is not on the PATH, and CHROMIUM_PATH is not set.',
  },
  native: { command: 'tsx scripts/check-native.ts' },
};

function run(name: string) {
  const check = CHECKS[name];
  if (!check) {
    return `FAILED: the checks are ${Object.keys(CHECKS).join(', ')}.`;
  }
  if (check.lacks) {
    return `${process.env.CI === 'true' ? 'FAILED' : 'SKIPPED'}: ${check.lacks}`;
  }
  console.log(`\n=== ${name} ===`);
  const started = Date.now();
  const { status } = spawnSync(check.command, {
    shell: true,
    stdio: 'inherit',
  });
  const seconds = Math.round((Date.now() - started) / 1000);
  return `${status === 0 ? 'passed' : 'FAILED'} in ${seconds} s`;
}

const asked = process.argv.slice(2);
const outcomes = (asked.length > 0 ? asked : Object.keys(CHECKS)).map(
  name => [name, run(name)] as const,
);
const count = (word: string) =>
  outcomes.filter(([, outcome]) => outcome.startsWith(word)).length;

console.log();
outcomes.forEach(([name, outcome]) => console.log(name.padEnd(10), outcome));
console.log(
  `Checks: ${count('passed')} passed, ${count('FAILED')} failed, ${count('SKIPPED')} skipped`,
);
process.exitCode = count('FAILED') > 0 ? 1 : 0;
