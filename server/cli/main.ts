#!/usr/bin/env node
import { fileURLToPath } from 'node:url';
import { program } from 'commander';
import { version } from '../../package.json';
import {
  backupCommand,
  demoSettings,
  inviteLinkCommand,
  moveCommand,
  restoreCommand,
  setUpLinkCommand,
  snapshotsCommand,
} from './commands';
import { readSettings, SETTINGS_HELP, type Settings } from './settings';
import { startServer } from './startServer';

// This file runs as dist/cli.mjs, beside the browser app and the fonts.
const distDir = fileURLToPath(new URL('.', import.meta.url));
const settings = () => readSettings(process.env);

const printing =
  <Given extends unknown[]>(
    command: (settings: Settings, ...given: Given) => Promise<string>,
  ) =>
  async (...given: Given) =>
    console.log(await command(settings(), ...given));

program
  .name('guard-attendance')
  .description(
    'GPS attendance, AOR checking and timesheets for security agencies.',
  )
  .version(version)
  .addHelpText(
    'afterAll',
    `\nSettings, from the environment:\n${SETTINGS_HELP}`,
  );

program
  .command('serve')
  .description('serve the API and the browser app')
  .action(async () => void (await startServer({ ...settings(), distDir })));

program
  .command('demo')
  .description(
    'serve a sample agency with simulated guards, from DATA_DIR-demo',
  )
  .option('--empty', 'start with the simulated phone but no agency', false)
  .action(async ({ empty }: { empty: boolean }) => {
    const demo = { ...(await demoSettings(settings())), distDir };
    const { runDemo } = await import('./runDemo');
    await runDemo({
      empty,
      dataDir: demo.dataDir,
      start: options => startServer(demo, options),
    });
  });

program
  .command('setup-link')
  .description('print a one-time link that creates another agency')
  .action(printing(setUpLinkCommand));

program
  .command('invite-link <email>')
  .description('print a one-time link with which a member chooses a password')
  .action(printing(inviteLinkCommand));

program
  .command('backup <dir>')
  .description('add a snapshot of the embedded database, even while serving')
  .action(printing(backupCommand));

program
  .command('snapshots <dir>')
  .description("list a backup's snapshots, oldest first")
  .action(printing(snapshotsCommand));

program
  .command('restore <dir>')
  .description('fill an empty DATA_DIR from a backup')
  .option('--snapshot <number>', 'restore this one instead of the newest')
  .action(printing(restoreCommand));

program
  .command('move-to-postgres')
  .description('copy the embedded database into an empty DATABASE_URL')
  .action(printing(moveCommand));

// Whatever is written holds faces, movements or wages.
process.umask(0o077);
// A log on a full disk must not stop the server.
process.stderr.on('error', () => {});

await program.parseAsync().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
