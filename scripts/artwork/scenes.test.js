import { existsSync, readFileSync } from 'node:fs';
import { ANIMATIONS } from '../../src/components/artwork/animations.js';
import { celebrationScenes } from './celebrations.js';
import { lottieFile } from './lottie.js';
import { moodScenes } from './moods.js';

const scenes = [...moodScenes(), ...celebrationScenes()];

function keyframeLists(node) {
  if (typeof node !== 'object' || node === null) return [];
  return node.a === 1 ? [node.k] : Object.values(node).flatMap(keyframeLists);
}

test('the app knows every animation that is drawn, and no other', () => {
  expect(Object.keys(ANIMATIONS).sort()).toEqual(scenes.map(({ name }) => name).sort());
});

describe.each(scenes)('$name', ({ name, moving }) => {
  test('is stored as the code draws it, with a still picture', () => {
    const stored = readFileSync(`assets/lottie/${name}.json`, 'utf8').trim();
    expect(stored === lottieFile(name, moving)).toBe(true);
    expect(existsSync(`assets/stills/${name}.png`)).toBe(true);
  });

  test('has rising keyframes and no missing numbers, which the phones’ players insist on', () => {
    const file = lottieFile(name, moving);
    const times = keyframeLists(JSON.parse(file)).map((list) => list.map(({ t }) => t));
    expect(times.length).toBeGreaterThan(0);
    expect(times.filter((list) => list.some((time, at) => time <= list[at - 1]))).toEqual([]);
    expect(file.includes('null')).toBe(false);
  });
});
