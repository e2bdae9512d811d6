/** A browser holds a take in memory, so a crash leaves none. */
export function discardLeftovers() {}

/** The sound stays in memory, and is gone once its address is revoked. */
function takeOf(blob) {
  const address = URL.createObjectURL(blob);
  const player = new Audio(address);
  const hush = () => player.pause();
  return {
    hush,
    async play() {
      player.currentTime = 0;
      // Being hushed before it has begun is no failure.
      await player.play().catch((error) => error.name === 'AbortError' || Promise.reject(error));
    },
    discard() {
      hush();
      URL.revokeObjectURL(address);
    },
  };
}

export async function startRecording() {
  const stream = await navigator.mediaDevices
    .getUserMedia({ audio: true })
    .catch((error) => (error.name === 'NotAllowedError' ? null : Promise.reject(error)));
  if (!stream) return null;
  const recorder = new MediaRecorder(stream);
  const sound = new Promise((resolve) => (recorder.ondataavailable = ({ data }) => resolve(data)));
  recorder.start();
  return async () => {
    recorder.stop();
    for (const track of stream.getTracks()) track.stop();
    return takeOf(await sound);
  };
}
