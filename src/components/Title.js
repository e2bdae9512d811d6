import AppText from './AppText.js';

/** The heading of a card or a dialog. */
export default function Title(props) {
  return <AppText role="heading" aria-level={2} variant="heading" color="heading" {...props} />;
}
