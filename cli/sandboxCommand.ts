import { Command } from 'commander';
import { startSandbox } from '../sandbox/src/sandbox';
import { readAlarms } from '../server/src/live/alarmSettings';
import { readNotices } from '../server/src/live/depositSettings';
import { Environment, logLevel } from '../server/src/live/environment';
import { createLog } from '../server/src/util/log';
import {
  browserDir,
  databaseLocation,
  portSetting,
  setting,
} from './environment';
import { stopOnSignal } from './stopOnSignal';

export const sandboxCommand = new Command('sandbox')
  .description('run the whole product on this computer, with play money')
  .option('--memory', 'keep nothing after it stops')
  .action(async ({ memory }: { memory?: true }) => {
    const port = portSetting(3000);
    const env = new Environment(process.env);
    const notices = readNotices(env);
    const alarms = readAlarms(env);
    const level = env.optional('LOG_LEVEL', logLevel) ?? 'warn';
    env.refuseIfFaulty('The sandbox cannot start:');
    const sandbox = await startSandbox({
      location: memory ? {} : databaseLocation(),
      log: createLog(level),
      adjust: (settings) => ({
        ...settings,
        port,
        alarms,
        deposits: { ...settings.deposits, ...(notices && { notices }) },
        runsWorkers: setting('WORKERS') !== 'off',
        browserDir: browserDir('sandbox'),
      }),
    });
    stopOnSignal(sandbox.stop);
    console.log(
      `Top Up Marketplace is running with play money. Open ${sandbox.url}`
    );
  });
