import { once } from 'node:events';
import { runReplayCommand } from './command';

async function writeText(text: string): Promise<void> {
  if (!process.stdout.write(text)) {
    await once(process.stdout, 'drain');
  }
}

runReplayCommand(process.argv.slice(2), {
  // npm runs a script in the project root, and passes the caller's directory in INIT_CWD.
  workingDirectory: process.env.INIT_CWD ?? process.cwd(),
  writeText,
  reportWarning: console.warn,
}).catch((error: Error) => {
  console.error(`Replay failed: ${error.message}`);
  process.exitCode = 1;
});
