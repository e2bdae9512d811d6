import LottieView from 'lottie-react-native';
import { StyleSheet } from 'react-native';
import { ANIMATIONS } from './animations.js';

/** Plays one of our Lottie files once, filling its parent, and rests on the last frame. */
export default function Player({ name }) {
  return (
    <LottieView
      testID={`animation-${name}`}
      source={ANIMATIONS[name]()}
      autoPlay
      loop={false}
      style={StyleSheet.absoluteFill}
    />
  );
}
