import { Platform } from 'react-native';

export const useNativeDriver = Platform.OS !== 'web';

/** Passes through these values, evenly, as `progress` goes from 0 to 1. */
export const through = (progress, ...outputRange) =>
  progress.interpolate({
    inputRange: outputRange.map((_, index) => index / (outputRange.length - 1)),
    outputRange,
  });

// An effect turns progress into a style. With reduced motion, only its end is shown.
export const pop = (progress) => ({ transform: [{ scale: through(progress, 0.7, 1.08, 1) }] });

export const shake = (progress) => ({
  transform: [{ translateX: through(progress, 0, -8, 8, -5, 5, 0) }],
});

export const flip = (progress) => ({ transform: [{ scaleX: through(progress, 0.05, 1) }] });

export const slideIn = (progress) => ({ transform: [{ translateX: through(progress, 60, 0) }] });
