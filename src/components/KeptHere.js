import AppText from './AppText.js';

/** Says of a learner's private text that it never syncs. */
export default function KeptHere(props) {
  return (
    <AppText variant="small" {...props}>
      Kept on this device and in your own backups.
    </AppText>
  );
}
