import AppText from '../../components/AppText.js';
import Button from '../../components/Button.js';

/** Shown at the end of a run whose result could not be saved. */
export default function SaveAgain({ onPress }) {
  return (
    <>
      <AppText variant="strong" color="wrong" centred>
        This result is not saved yet.
      </AppText>
      <Button label="Save again" onPress={onPress} />
    </>
  );
}
