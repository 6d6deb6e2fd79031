import { Command } from 'commander';
import { readLiveSettings } from '../server/src/live/liveSettings';
import { startLive } from '../server/src/live/startLive';
import { bufferedStdout, createLog } from '../server/src/util/log';
import { browserDir } from './environment';
import { stopOnSignal } from './stopOnSignal';

export const serveCommand = new Command('serve')
  .description('run live, with real money')
  .action(async () => {
    const live = readLiveSettings(process.env);
    const log = createLog(live.logLevel, bufferedStdout());
    const settings = { ...live.settings, browserDir: browserDir('live') };
    const server = await startLive({ ...live, settings }, log);
    stopOnSignal(server.stop);
    console.log(`Top Up Marketplace is live at ${server.url}`);
  });
