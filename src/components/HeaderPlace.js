import AppText from './AppText.js';

/** "3 of 10", for the right of the header. */
export default function HeaderPlace({ index, total }) {
  return (
    <AppText color="onFill" maxFontSizeMultiplier={1.3}>
      {`${index + 1} of ${total}`}
    </AppText>
  );
}
