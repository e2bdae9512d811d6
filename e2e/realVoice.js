import { launchOptions } from './chromium.js';
import { test as base } from './fixtures.js';
import { startSpeechServer } from './speechServer.js';

/** A test in a browser that has a real Hungarian voice, and a microphone that hums. */
export const test = base.extend({
  browser: [
    async ({ playwright }, provide) => {
      const { env, stop } = await startSpeechServer();
      const args = [
        ...launchOptions.args,
        '--enable-speech-dispatcher',
        '--use-fake-device-for-media-stream',
        '--use-fake-ui-for-media-stream',
      ];
      const browser = await playwright.chromium.launch({ ...launchOptions, args, env });
      await provide(browser);
      await browser.close();
      await stop();
    },
    { scope: 'worker' },
  ],
});

/** Runs in the page: notes each utterance when the real engine starts to say it. */
export function noteSpeech() {
  window.said = [];
  const speak = speechSynthesis.speak.bind(speechSynthesis);
  speechSynthesis.speak = (utterance) => {
    const { text, lang, voice } = utterance;
    utterance.addEventListener('start', () => window.said.push({ text, lang, voice: voice.lang }));
    speak(utterance);
  };
}
