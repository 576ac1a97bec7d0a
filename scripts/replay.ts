import { readFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { proximityOf } from '@guard/core/judge/judgedPing';
import {
  agencyChangeSchema,
  AGENCY_DEFAULTS,
} from '@guard/core/schemas/agency';
import { aorSchema } from '@guard/core/schemas/aor';
import { SECOND } from '@guard/core/time/units';
import { Command, Option } from 'commander';
import { validate } from '../server/platform/http/validate';
import { readTrace } from './replay/readTrace';
import { replayOnPhone } from './replay/replayOnPhone';
import { placeAt, replayTrace } from './replay/replayTrace';
import type { Replay } from './replay/resultOf';

interface Options {
  radius: string;
  polygon?: string;
  grace?: string;
  accuracyLimit?: string;
  phone?: boolean;
}

function readCorner(typed: string) {
  const metres = typed.split(',').map(part => (part ? Number(part) : NaN));
  if (metres.length !== 2 || metres.some(Number.isNaN)) {
    throw new Error(
      `"${typed}" is not a corner. Give metres east and north, like 40,-25.`,
    );
  }
  return placeAt(metres[0]!, metres[1]!);
}

const readAor = ({ radius, polygon }: Options) =>
  validate(
    aorSchema,
    polygon === undefined
      ? { shape: 'circle', center: placeAt(0, 0), radiusM: Number(radius) }
      : {
          shape: 'polygon',
          polygon: polygon
            .trim()
            .replace(/\s*,\s*/g, ',')
            .split(/[\s;]+/)
            .map(readCorner),
        },
  );

function readLimits(options: Options) {
  const {
    breachGraceSec = AGENCY_DEFAULTS.breachGraceSec,
    accuracyLimitM = AGENCY_DEFAULTS.accuracyLimitM,
  } = validate(agencyChangeSchema, {
    breachGraceSec: options.grace,
    accuracyLimitM: options.accuracyLimit,
  });
  return { breachGraceSec, accuracyLimitM };
}

function describe({ flags, points, statement }: Replay) {
  const count = (sort: string) =>
    `${points.filter(point => point.verdict === sort || proximityOf(point) === sort).length} ${sort}`;
  const secondOf = (instant: string) =>
    (Date.parse(instant) - Date.parse(statement.startAt)) / SECOND;
  const flagLines = flags.map(
    flag =>
      `  ${flag.kind} from ${secondOf(flag.openedAt)} s, for ${flag.durationSec} s` +
      (flag.possiblyGpsError ? ' (possibly GPS error)' : ''),
  );
  return [
    `Fixes: ${['inside', 'outside', 'unknown'].map(count).join(', ')} (${count('near')}, ${count('far')})`,
    `Shift: ${statement.status}`,
    `Flags: ${flags.length || 'none'}`,
    ...flagLines,
    `Minutes: ${statement.scheduledMin} scheduled`,
    `  ${statement.verifiedMin} verified, of which ${statement.unconfirmedMin} unconfirmed`,
    `  ${statement.deductedMin} deducted`,
    `  ${statement.lateMin} late, ${statement.leftEarlyMin} left early, ${statement.absentMin} absent`,
  ].join('\n');
}

await new Command('npm run replay --')
  .description(
    'Send a recorded trace through the API as one shift, and print its flags and minutes.',
  )
  .argument('<trace>', 'CSV with the columns t_s, east_m, north_m, accuracy_m')
  .option('--radius <metres>', 'a circle around 0,0', '50')
  .addOption(
    new Option(
      '--polygon <corners>',
      'metres east and north, like "-40,-30 40,-30 0,50"',
    ).conflicts('radius'),
  )
  .option(
    '--grace <seconds>',
    `grace time (default: ${AGENCY_DEFAULTS.breachGraceSec})`,
  )
  .option(
    '--accuracy-limit <metres>',
    `accuracy limit (default: ${AGENCY_DEFAULTS.accuracyLimitM})`,
  )
  .option('--phone', "let the app's tracker choose which fixes become pings")
  .action(async (path: string, options: Options) => {
    // npm runs scripts from the package's folder, not from where it was called.
    const trace = readTrace(
      await readFile(resolve(process.env.INIT_CWD ?? '', path)),
    );
    const replay = options.phone ? replayOnPhone : replayTrace;
    console.log(
      describe(await replay(trace, readAor(options), readLimits(options))),
    );
  })
  .parseAsync()
  .catch((error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
  });
