// The web's Lottie player and our animations, in a chunk of their own.
import { DotLottie } from '@lottiefiles/dotlottie-web';
import wasmUrl from '@lottiefiles/dotlottie-web/dist/dotlottie-player.wasm';
import { ANIMATIONS } from './animations.js';

let hasWasm = null;

// The player turns to a CDN when its own request fails, so it is handed bytes that are already here.
async function fetchWasm() {
  const response = await fetch(wasmUrl);
  if (!response.ok) throw new Error(`The animation player answered ${response.status}.`);
  const wasm = new Blob([await response.arrayBuffer()], { type: 'application/wasm' });
  DotLottie.setWasmUrl(URL.createObjectURL(wasm));
}

/** Resolves once the animation is running. `signal` stops it and frees its memory. */
export async function playOnCanvas(canvas, name, signal) {
  hasWasm ??= fetchWasm().catch((error) => {
    hasWasm = null;
    throw error;
  });
  await hasWasm;
  signal.throwIfAborted();
  const player = new DotLottie({
    canvas,
    data: ANIMATIONS[name](),
    autoplay: true,
    // It draws on the main thread: fewer frames and pixels leave time for the next tap.
    useFrameInterpolation: false,
    renderConfig: {
      autoResize: true,
      freezeOnOffscreen: false,
      devicePixelRatio: Math.min(window.devicePixelRatio, 2),
    },
  });
  await new Promise((resolve, reject) => {
    player.addEventListener('load', resolve);
    player.addEventListener('loadError', ({ error }) => reject(error));
  });
  if (signal.aborted) player.destroy();
  else signal.addEventListener('abort', () => player.destroy());
}
