import AppText from '../../../components/AppText.js';

export default function TapHint() {
  return (
    <AppText variant="small" centred>
      Tap a form to hear it and see how it is built.
    </AppText>
  );
}
