import { spawn } from 'node:child_process';
import { once } from 'node:events';

/** Runs `npm run server` on a free loopback port, and resolves once it listens. */
export async function spawnServer(env) {
  const child = spawn(process.execPath, ['server/main.js'], {
    env: { PORT: '0', MAX_REQUESTS_PER_MINUTE: '1000000', ...env },
  });
  const closed = once(child, 'close');
  let output = '';
  const url = await new Promise((resolve, reject) => {
    const read = (chunk) => {
      output += chunk;
      const address = /listening on (\S+)\n/.exec(output);
      if (address) resolve(address[1]);
    };
    child.stdout.on('data', read);
    child.stderr.on('data', read);
    closed.then(() => reject(new Error(output)));
  });
  return {
    url,
    /** Resolves to the exit code. */
    async kill(signal) {
      child.kill(signal);
      return (await closed)[0];
    },
  };
}
