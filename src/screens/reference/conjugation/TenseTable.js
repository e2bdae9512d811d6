import { StyleSheet, useWindowDimensions, View } from 'react-native';
import AppText from '../../../components/AppText.js';
import Hungarian from '../../../components/Hungarian.js';
import { useColumnWidth } from '../../../components/layout.js';
import { colors } from '../../../theme.js';
import FormTile from './FormTile.js';
import { isSameCell, rowsOf, subjectOf } from './tables.js';

const SUBJECT_WIDTH = 44;
const SPACE = 6;

/** The rows are the page's own children, so `onPlace` gets a selected row's position in the page. */
export default function TenseTable({ verb, tense, selected, onSelect, onPlace }) {
  const subjectWidth = SUBJECT_WIDTH * useWindowDimensions().fontScale;
  const width = useColumnWidth() - subjectWidth;
  const rows = rowsOf(tense);

  return (
    <>
      {rows[0].length > 1 && (
        <View style={[styles.row, { paddingLeft: subjectWidth + SPACE }]}>
          {rows[0].map(({ object }) => (
            <AppText
              key={object}
              variant="label"
              color={colors.navy}
              centred
              style={styles.heading}
            >
              {object}
            </AppText>
          ))}
        </View>
      )}
      {rows.map((row) => (
        <View
          key={subjectOf(row[0])}
          style={styles.row}
          onLayout={({ nativeEvent }) =>
            row.some((cell) => isSameCell(cell, selected)) && onPlace(nativeEvent.layout.y)
          }
        >
          <Hungarian
            variant="small"
            color={colors.navy}
            style={[styles.subject, { width: subjectWidth }]}
          >
            {subjectOf(row[0])}
          </Hungarian>
          {row.map((cell) => (
            <FormTile
              key={cell.object}
              verb={verb}
              cell={cell}
              width={width / row.length - SPACE}
              isSelected={isSameCell(cell, selected)}
              onSelect={onSelect}
            />
          ))}
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACE, marginBottom: SPACE - 10 },
  heading: { flex: 1 },
  subject: { alignSelf: 'center', fontWeight: 'bold' },
});
