import { useWindowDimensions } from 'react-native';
import AppText from '../../../components/AppText.js';
import { IN_HUNGARIAN } from '../../../components/Hungarian.js';
import { fittedFontSize } from '../../../components/layout.js';
import Tap from '../../../components/Tap.js';
import { RADIUS, shadow, themedStyles, typography } from '../../../theme.js';
import FormText from './FormText.js';

export const TILE_INSET = 4;

/** One cell: the form to learn, and under it the other standard forms. */
export default function FormTile({ paradigm, cell, room, fontSize, isSelected, onSelect }) {
  const styles = useStyles();
  const [first, ...others] = paradigm.formsIn(cell);
  const { fontScale } = useWindowDimensions();
  const fitted = (form) => ({
    fontSize: fittedFontSize(
      form.text,
      room,
      Math.min(fontSize, typography.small.fontSize),
      fontScale,
    ),
  });

  return (
    <Tap
      {...(first && IN_HUNGARIAN)}
      aria-label={`${first?.text ?? 'No form'} (${paradigm.describe(cell)})`}
      onPress={() => onSelect(cell)}
      style={[styles.tile, !first && styles.empty, isSelected && styles.selected]}
    >
      {first ? (
        <FormText form={first} centred style={{ fontSize }} />
      ) : (
        <AppText centred>–</AppText>
      )}
      {others.map((form) => (
        <AppText key={form.text} centred color="mutedText" style={styles.other}>
          <FormText form={form} variant="small" style={fitted(form)} />
          {form.label && ` (${form.label})`}
        </AppText>
      ))}
    </Tap>
  );
}

const useStyles = themedStyles((colors) => ({
  tile: {
    ...shadow,
    flex: 1,
    minHeight: 48,
    paddingHorizontal: TILE_INSET - 2,
    paddingVertical: TILE_INSET,
    borderRadius: RADIUS,
    borderWidth: 2,
    borderColor: 'transparent',
    backgroundColor: colors.tile,
  },
  empty: { backgroundColor: colors.disabled },
  selected: { borderColor: colors.primary, backgroundColor: colors.card },
  other: { fontSize: 12 },
}));
