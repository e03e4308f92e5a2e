import { spawnSync } from 'node:child_process';
import path from 'node:path';

const [outputDirectory, ...nameFilters] = process.argv.slice(2);
if (!outputDirectory) {
  console.error('Usage: npm run screenshots -- <output_directory> [<part_of_state_name>...]');
  process.exit(2);
}

const { status } = spawnSync(
  process.execPath,
  [
    require.resolve('@playwright/test/cli'),
    'test',
    '--config',
    path.join(__dirname, '../test/screenshots/screenshots.config.ts'),
  ],
  {
    stdio: 'inherit',
    env: {
      ...process.env,
      SCREENSHOT_OPTIONS: JSON.stringify({
        // npm runs scripts in the project's root; INIT_CWD is where the command was typed.
        outputDirectory: path.resolve(process.env.INIT_CWD ?? '', outputDirectory),
        nameFilters,
      }),
    },
  },
);
process.exit(status ?? 1);
