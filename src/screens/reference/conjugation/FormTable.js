import { StyleSheet, useWindowDimensions, View } from 'react-native';
import AppText from '../../../components/AppText.js';
import Hungarian from '../../../components/Hungarian.js';
import { fittedFontSize, useColumnWidth } from '../../../components/layout.js';
import { formsOf } from '../../../grammar/verbs/index.js';
import { typography } from '../../../theme.js';
import FormTile, { TILE_INSET } from './FormTile.js';
import { isSameCell, subjectOf } from './tables.js';

const PRONOUN_WIDTH = 44;
const LABEL_WIDTH = 76;
const SPACE = 6;

/** The rows are the page's own children, so `onPlace` gets a selected row's layout in the page. */
export default function FormTable({ verb, rows, selected, onSelect, onPlace }) {
  const { fontScale } = useWindowDimensions();
  const [Subject, plainWidth] = rows[0][0].person
    ? [Hungarian, PRONOUN_WIDTH]
    : [AppText, LABEL_WIDTH];
  const subjectWidth = plainWidth * fontScale;
  const width = useColumnWidth() - subjectWidth;
  const roomIn = (row) => width / row.length - SPACE - 2 * TILE_INSET;
  const sizeFor = (row) => {
    const shown = row.flatMap((cell) => formsOf(verb, cell).slice(0, 1));
    return fittedFontSize(shown.join(' '), roomIn(row), typography.strong.fontSize, fontScale);
  };
  // One size for the whole table: that of its longest form.
  const fontSize = Math.min(...rows.map(sizeFor));

  return (
    <>
      {rows[0].length > 1 && (
        <View style={[styles.row, { paddingLeft: subjectWidth + SPACE }]}>
          {rows[0].map(({ object }) => (
            <AppText key={object} variant="label" color="heading" centred style={styles.heading}>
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
            row.some((cell) => isSameCell(cell, selected)) && onPlace(nativeEvent.layout)
          }
        >
          <Subject
            variant="small"
            color="heading"
            style={[styles.subject, { width: subjectWidth }]}
          >
            {subjectOf(row[0])}
          </Subject>
          {row.map((cell) => (
            <FormTile
              key={cell.object}
              verb={verb}
              cell={cell}
              room={roomIn(row)}
              fontSize={fontSize}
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
