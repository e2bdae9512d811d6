import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText.js';
import Card from '../../components/Card.js';
import IconButton from '../../components/IconButton.js';
import TextLink from '../../components/TextLink.js';
import { useBackUp } from '../../state/useBackup.js';
import { useSafetyHint } from '../../state/useSafetyHint.js';
import { GAP } from '../../theme.js';

export const WHY_INSTALL =
  'This browser erases a site’s data after a week without a visit. To keep yours, tap Share, then Add to Home Screen (on a Mac, Add to Dock). The app starts empty there, so take any progress along in a backup.';

/** A quiet word on keeping the only copy of the learner's progress, when one is due. */
export default function SafetyHint() {
  const { hint, dismiss } = useSafetyHint();
  const { isBusy, backUp } = useBackUp();
  if (!hint) return null;
  return (
    <Card tone="sheet" style={styles.card}>
      <View style={styles.text}>
        <AppText variant="small" style={hint === 'install' && styles.last}>
          {hint === 'install' ? WHY_INSTALL : 'Your latest progress is on this device alone.'}
        </AppText>
        {hint === 'backUp' && (
          <TextLink
            label={isBusy ? 'Saving…' : 'Save a backup'}
            disabled={isBusy}
            onPress={backUp}
          />
        )}
      </View>
      <IconButton icon="close" label="Not now" onPress={dismiss} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'flex-start', gap: 0, padding: 0, paddingLeft: GAP },
  text: { flex: 1, alignItems: 'flex-start', paddingTop: GAP },
  last: { paddingBottom: GAP },
});
