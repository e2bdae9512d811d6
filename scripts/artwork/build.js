// Draws everything in assets/: the Lottie files, a still picture of each, and the app's icons.
import { mkdir, writeFile } from 'node:fs/promises';
import { openCamera } from './camera.js';
import { celebrationScenes } from './celebrations.js';
import { iconScenes } from './icons.js';
import { lottieFile } from './lottie.js';
import { moodScenes } from './moods.js';

const ROOT = new URL('../../', import.meta.url);
const STILL_PIXELS_PER_UNIT = 1.8;

async function save(file, contents) {
  const target = new URL(file, ROOT);
  await mkdir(new URL('.', target), { recursive: true });
  await writeFile(target, contents);
  console.log(`${file}\t${Math.ceil(contents.length / 1024)} kB`);
}

const camera = await openCamera();
const photograph = (name, scene, zoom) =>
  camera.photograph({
    data: lottieFile(name, scene),
    frame: scene.frame ?? 0,
    width: Math.round(scene.width * zoom),
    height: Math.round(scene.height * zoom),
  });

try {
  for (const { name, moving, still } of [...moodScenes(), ...celebrationScenes()]) {
    await save(`assets/lottie/${name}.json`, `${lottieFile(name, moving)}\n`);
    await save(`assets/stills/${name}.png`, await photograph(name, still, STILL_PIXELS_PER_UNIT));
  }
  for (const { path, pixels, scene } of iconScenes()) {
    await save(`${path}.png`, await photograph(path, scene, pixels / scene.width));
  }
} finally {
  await camera.close();
}
