import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect } from '@playwright/test';

const SETTINGS = `AudioOutputMethod "libao"
AddModule "espeak-ng" "sd_espeak-ng" "/etc/speech-dispatcher/modules/espeak-ng.conf"
`;

/**
 * Starts a silent Speech Dispatcher with eSpeak NG's voices, on a socket in a folder of its own.
 * A browser that is given `env` speaks through it.
 */
export async function startSpeechServer() {
  const folder = await mkdtemp(join(tmpdir(), 'ragozo-speech-'));
  const socket = join(folder, 'socket');
  await writeFile(join(folder, 'speechd.conf'), SETTINGS);
  await writeFile(join(folder, '.libao'), 'default_driver=null\n');
  const env = { ...process.env, SPEECHD_ADDRESS: `unix_socket:${socket}` };
  const server = spawn(
    'speech-dispatcher',
    ['--run-single', '--timeout=0', `--config-dir=${folder}`, `--socket-path=${socket}`],
    { env: { ...env, HOME: folder, XDG_RUNTIME_DIR: folder }, stdio: 'ignore' },
  );
  const closed = once(server, 'close');
  await once(server, 'spawn');

  async function stop() {
    server.kill();
    await closed;
    await rm(folder, { recursive: true, force: true });
  }

  try {
    await expect.poll(() => existsSync(socket), 'Speech Dispatcher opens its socket').toBe(true);
  } catch (error) {
    await stop();
    throw error;
  }
  return { env, stop };
}
