import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

/**
 * Plays one of our Lottie files once, filling its parent, and rests on the last frame. The player
 * is fetched on first use; the `poster` stands in until it runs, and for good if it cannot.
 */
export default function Player({ name, poster }) {
  const canvas = useRef(null);
  const [isPlaying, setIsPlaying] = useState(false);

  useEffect(() => {
    const unmounted = new AbortController();
    const { signal } = unmounted;
    const surface = canvas.current;
    const start = () =>
      import('./playOnCanvas.js')
        .then(({ playOnCanvas }) => playOnCanvas(surface, name, signal))
        .then(
          () => setIsPlaying(true),
          () => setIsPlaying(false),
        );
    // After the next paint, so that the words are never kept waiting for the picture.
    requestAnimationFrame(() => setTimeout(start));
    return () => unmounted.abort();
  }, [name]);

  return (
    <>
      {!isPlaying && poster}
      <View testID={`animation-${name}`} style={StyleSheet.absoluteFill}>
        <canvas ref={canvas} style={{ width: '100%', height: '100%' }} />
      </View>
    </>
  );
}
