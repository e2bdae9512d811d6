import { readFileSync } from 'node:fs';
import { dirname, resolve } from 'node:path';
import { compileFunction } from 'node:vm';

const SOURCE = 'node_modules/react-native-cloud-storage/dist/commonjs';
const compiled = new Map();

function compile(path) {
  if (!compiled.has(path)) {
    const source = readFileSync(path, 'utf8');
    compiled.set(path, compileFunction(source, ['exports', 'require', 'TextEncoder']));
  }
  return compiled.get(path);
}

/**
 * react-native-cloud-storage's own JavaScript over these native modules. It binds them as it
 * loads, so each phone needs a copy of its own. Its Google Drive half is left out.
 */
export function loadCloudLibrary(nativeModules) {
  const loaded = new Map();
  const reactNative = {
    Platform: { OS: 'ios', select: (choices) => choices.ios },
    TurboModuleRegistry: { get: (name) => nativeModules[name] ?? null },
  };

  function load(folder, name) {
    if (name === 'react-native') return reactNative;
    if (name.includes('google-drive')) return {};
    const path = resolve(folder, `${name}.js`);
    if (!loaded.has(path)) {
      loaded.set(path, {});
      compile(path)(loaded.get(path), (next) => load(dirname(path), next), TextEncoder);
    }
    return loaded.get(path);
  }

  return {
    CloudStorage: load(SOURCE, 'cloud-storage').default,
    CloudKVStorage: load(SOURCE, 'cloud-kv-storage').default,
  };
}
