import {
  AudioModule,
  createAudioPlayer,
  RecordingPresets,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
} from 'expo-audio';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

// iOS records only in this mode, and plays at full volume only outside it.
const allowRecording = (allowsRecording) =>
  setAudioModeAsync({ allowsRecording, playsInSilentMode: true });

/** Deletes any take that a crash left in the cache, in the folder that expo-audio records to. */
export function discardLeftovers() {
  const folder = new Directory(Paths.cache, Platform.OS === 'ios' ? 'ExpoAudio' : 'Audio');
  if (folder.exists) folder.delete();
}

function takeAt(uri) {
  let player = null;
  function hush() {
    player?.pause();
    player?.remove();
    player?.release();
    player = null;
  }
  return {
    hush,
    async play() {
      hush();
      player = createAudioPlayer(uri);
      player.play();
    },
    discard() {
      hush();
      const file = new File(uri);
      if (file.exists) file.delete();
    },
  };
}

/**
 * Asks for the microphone and records. It gives null if that is refused, or else a function that
 * stops, and gives the take: `{ play, hush, discard }`.
 */
export async function startRecording() {
  if (!(await requestRecordingPermissionsAsync()).granted) return null;
  // The library's hook would release the recorder on leaving, before its file could be deleted.
  const preset = RecordingPresets.HIGH_QUALITY;
  const recorder = new AudioModule.AudioRecorder({ ...preset, ...preset[Platform.OS] });
  let take;

  async function orAbandon(step) {
    try {
      await step();
    } catch (error) {
      take?.discard();
      recorder.release();
      await allowRecording(false);
      throw error;
    }
  }

  await orAbandon(async () => {
    await allowRecording(true);
    await recorder.prepareToRecordAsync();
    take = takeAt(recorder.uri);
    recorder.record();
  });

  return async () => {
    await orAbandon(async () => {
      await recorder.stop();
      await allowRecording(false);
    });
    recorder.release();
    return take;
  };
}
