import { StyleSheet } from 'react-native';

export const STAGE_WIDTH = 380;

/** The shape of the canvas that celebrations are drawn on, laid over the page. */
export const { stage } = StyleSheet.create({
  stage: {
    position: 'absolute',
    width: '100%',
    maxWidth: STAGE_WIDTH,
    aspectRatio: 6 / 5,
    alignSelf: 'center',
    pointerEvents: 'none',
  },
});
