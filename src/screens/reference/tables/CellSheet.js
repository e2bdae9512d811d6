import { ScrollView, useWindowDimensions, View } from 'react-native';
import AppText from '../../../components/AppText.js';
import Card from '../../../components/Card.js';
import IconButton from '../../../components/IconButton.js';
import RichText from '../../../components/RichText.js';
import { GAP, TARGET, themedStyles } from '../../../theme.js';
import RuleLink from '../RuleLink.js';
import FormText from './FormText.js';

/** The selected cell taken apart. It stays under the page, so a tap never moves the table. */
export default function CellSheet({ form, caption, notes, pageId, onClose }) {
  const styles = useStyles();
  const { height } = useWindowDimensions();

  return (
    <Card tone="sheet" style={styles.sheet}>
      <ScrollView
        tabIndex={0}
        style={{ maxHeight: 0.3 * height }}
        contentContainerStyle={styles.content}
      >
        <View style={styles.title}>
          {form && <FormText form={form} joiner=" + " variant="heading" />}
          <AppText variant="small" color="mutedText">
            {caption}
          </AppText>
        </View>
        {notes.map((note) => (
          <RichText key={note} variant="small">
            {note}
          </RichText>
        ))}
        {pageId && <RuleLink pageId={pageId} />}
      </ScrollView>
      <IconButton icon="close" label="Close explanation" onPress={onClose} style={styles.close} />
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  sheet: { padding: 0 },
  content: { gap: 4, padding: GAP + 2 },
  title: { paddingRight: TARGET - GAP },
  close: {
    position: 'absolute',
    top: 0,
    right: 0,
    borderRadius: TARGET / 2,
    backgroundColor: colors.sheet,
  },
}));
