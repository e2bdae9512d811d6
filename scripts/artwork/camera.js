// Photographs a Lottie frame with the web player, so a still always matches its animation.
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { chromium } from '@playwright/test';
import { launchOptions } from '../../e2e/chromium.js';

const PLAYER = dirname(createRequire(import.meta.url).resolve('@lottiefiles/dotlottie-web'));
const STUDIO = 'http://localhost/';

async function drawFrame({ data, frame, width, height }) {
  const { DotLottie } = await import(`${location.origin}/index.js`);
  DotLottie.setWasmUrl('/dotlottie-player.wasm');
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  canvas.style.cssText = `width: ${width}px; height: ${height}px`;
  document.body.replaceChildren(canvas);
  const player = new DotLottie({ canvas, data, renderConfig: { devicePixelRatio: 1 } });
  await new Promise((resolve, reject) => {
    player.addEventListener('load', resolve);
    player.addEventListener('loadError', ({ error }) => reject(error));
  });
  player.setFrame(frame);
  const picture = canvas.toDataURL('image/png');
  player.destroy();
  return picture.split(',')[1];
}

export async function openCamera() {
  const browser = await chromium.launch(launchOptions);
  const page = await browser.newPage();
  // Every request is answered from the player's own folder; nothing is served or fetched.
  await page.route('**', (route) => {
    const file = route.request().url().slice(STUDIO.length);
    return route.fulfill(
      file ? { path: join(PLAYER, file) } : { contentType: 'text/html', body: '<body>' },
    );
  });
  await page.goto(STUDIO);
  return {
    photograph: async (shot) => Buffer.from(await page.evaluate(drawFrame, shot), 'base64'),
    close: () => browser.close(),
  };
}
