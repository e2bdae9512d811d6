import { StyleSheet, useWindowDimensions, View } from 'react-native';
import AppText from '../../../components/AppText.js';
import Heading from '../../../components/Heading.js';
import Hungarian from '../../../components/Hungarian.js';
import { fittedFontSize, useColumnWidth } from '../../../components/layout.js';
import { isSameCell } from '../../../learning/wordTables/cells.js';
import { typography } from '../../../theme.js';
import FormTile, { TILE_INSET } from './FormTile.js';

const PRONOUN_WIDTH = 44;
const LABEL_WIDTH = 76;
const SPACE = 6;
const LARGE_TEXT = 1.4;

/** The rows are the page's own children, so `onPlace` gets a marked row's layout in the page. */
export default function FormTable({ table, paradigm, marked, onSelect, onPlace }) {
  const { title, headings, rows, hasPronouns } = table;
  const { fontScale } = useWindowDimensions();
  const [Subject, plainWidth] = hasPronouns ? [Hungarian, PRONOUN_WIDTH] : [AppText, LABEL_WIDTH];
  const whole = useColumnWidth();
  // Large text would leave the forms no room beside their label, so it goes above them.
  const isStacked = fontScale >= LARGE_TEXT;
  const subjectWidth = isStacked ? whole : plainWidth * fontScale;
  const indent = isStacked ? 0 : subjectWidth + SPACE;
  const width = whole - indent + SPACE;
  const roomIn = (cells) => width / cells.length - SPACE - 2 * TILE_INSET;
  const sizeFor = ({ cells }) => {
    const shown = cells.map((cell) => paradigm.formsIn(cell)[0]?.text ?? '');
    return fittedFontSize(shown.join(' '), roomIn(cells), typography.strong.fontSize, fontScale);
  };
  // One size for the whole table: that of its longest form.
  const fontSize = Math.min(...rows.map(sizeFor));

  return (
    <>
      {title && <Heading>{title}</Heading>}
      {headings && (
        <View style={[styles.row, { paddingLeft: indent }]}>
          {headings.map((heading) => (
            <AppText key={heading} variant="label" color="heading" centred style={styles.heading}>
              {heading}
            </AppText>
          ))}
        </View>
      )}
      {rows.map(({ subject, cells }) => (
        <View
          key={subject}
          style={[styles.row, isStacked && styles.stacked]}
          onLayout={({ nativeEvent }) =>
            cells.some((cell) => isSameCell(cell, marked)) && onPlace(nativeEvent.layout)
          }
        >
          <Subject
            variant="small"
            color="heading"
            style={[styles.subject, { width: subjectWidth }]}
          >
            {subject}
          </Subject>
          {cells.map((cell, column) => (
            <FormTile
              key={column}
              paradigm={paradigm}
              cell={cell}
              room={roomIn(cells)}
              fontSize={fontSize}
              isSelected={isSameCell(cell, marked)}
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
  stacked: { flexWrap: 'wrap', rowGap: 0 },
  heading: { flex: 1 },
  subject: { alignSelf: 'center', fontWeight: 'bold' },
});
