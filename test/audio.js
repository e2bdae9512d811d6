// expo-audio as the app uses it, over `device.audio`. Each refusal is one that its native code makes.
import { Platform } from 'react-native';
import { device } from './device.js';

export const RECORDINGS = `file:///cache/${Platform.OS === 'ios' ? 'ExpoAudio' : 'Audio'}`;

const refuseUnless = (condition, message) => {
  if (!condition) throw new Error(message);
};

class SharedObject {
  release() {
    this.isReleased = true;
  }

  checkAlive() {
    refuseUnless(!this.isReleased, 'Cannot use shared object that was already released');
  }
}

class AudioRecorder extends SharedObject {
  #state = 'idle';
  #file = `${RECORDINGS}/recording-${device.audio.recorders.length}.m4a`;

  constructor(options) {
    super();
    // The native record is flat: the platform's own options must be spread into it.
    refuseUnless(options.extension && options.outputFormat, 'Missing recording options');
    device.audio.recorders.push(this);
  }

  get isRecording() {
    return this.#state === 'recording' && !this.isReleased;
  }

  /** Android has no file until it is prepared. */
  get uri() {
    this.checkAlive();
    return this.#state === 'idle' ? '' : this.#file;
  }

  async prepareToRecordAsync() {
    this.checkAlive();
    refuseUnless(this.#state === 'idle', 'AudioRecorder has already been prepared');
    device.files.set(this.#file, Buffer.alloc(0));
    this.#state = 'prepared';
  }

  record() {
    this.checkAlive();
    refuseUnless(device.audio.isAllowed, 'Recording permission has not been granted');
    refuseUnless(
      Platform.OS !== 'ios' || device.audio.mode.allowsRecording,
      'Recording not allowed',
    );
    refuseUnless(!device.audio.isBusy, 'start failed');
    if (this.#state === 'prepared') this.#state = 'recording';
  }

  async stop() {
    this.checkAlive();
    if (this.isRecording) device.files.set(this.#file, Buffer.from('sound'));
    this.#state = 'stopped';
  }
}

class AudioPlayer extends SharedObject {
  constructor(uri) {
    super();
    this.uri = uri;
  }

  /** A missing or unfinished file is silent, and raises nothing. */
  play() {
    this.checkAlive();
    if (device.files.get(this.uri)?.length > 0) device.audio.played.push(this.uri);
  }

  pause() {
    this.checkAlive();
  }

  remove() {
    this.checkAlive();
  }
}

export const audio = {
  AudioModule: { AudioRecorder },
  RecordingPresets: jest.requireActual('expo-audio/src/RecordingConstants').RecordingPresets,
  createAudioPlayer: (uri) => new AudioPlayer(uri),

  /** `device.audio.answer` is what the learner says, or a promise of it. */
  async requestRecordingPermissionsAsync() {
    device.audio.timesAsked += 1;
    device.audio.isAllowed = await device.audio.answer;
    return { granted: device.audio.isAllowed };
  },

  async setAudioModeAsync(mode) {
    refuseUnless(mode.playsInSilentMode || !mode.allowsRecording, 'Impossible audio mode');
    device.audio.mode = mode;
  },
};
