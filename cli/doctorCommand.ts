import { Command } from 'commander';
import { examine } from '../server/src/live/doctor/examine';
import { readLiveSettings } from '../server/src/live/liveSettings';

const LABELS = { ok: 'ok    ', note: 'note  ', failed: 'FAILED' };

export const doctorCommand = new Command('doctor')
  .description('try each setting against the real thing, and buy nothing')
  .action(async () => {
    const results = await examine(readLiveSettings(process.env));
    for (const { name, verdict, text } of results) {
      console.log(`${LABELS[verdict]}  ${name}: ${text}`);
      if (verdict === 'failed') process.exitCode = 1;
    }
  });
