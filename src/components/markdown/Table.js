import { useWindowDimensions, View } from 'react-native';
import { GAP, themedStyles } from '../../theme.js';
import AppText from '../AppText.js';
import { IN_HUNGARIAN } from '../Hungarian.js';
import { useColumnWidth } from '../layout.js';
import { CELL_PADDING, tableLayout } from './tableLayout.js';

// A table reaches into its card's padding, up to this far from the card's edge.
const INSET = 4;

function roleOf(row, column) {
  if (row === 0) return 'columnheader';
  return column === 0 ? 'rowheader' : 'cell';
}

/** A table inside a card. A cell is `{ text, isHungarian, content }`; the first row heads it. */
export default function Table({ rows }) {
  const styles = useStyles();
  const { fontSize, parts } = tableLayout(
    rows.map((cells) => cells.map((cell) => cell.text)),
    useColumnWidth() - 2 * INSET,
    useWindowDimensions().fontScale,
  );

  return parts.map((columns) => (
    <View key={columns[1].index} role="table" style={styles.table}>
      {rows.map((cells, row) => (
        <View
          key={row}
          role="row"
          style={[styles.row, row % 2 === 0 && styles.striped, row === 0 && styles.headings]}
        >
          {columns.map(({ index, width }) => (
            <View key={index} role={roleOf(row, index)} style={{ flex: width }}>
              <AppText
                {...(cells[index].isHungarian && IN_HUNGARIAN)}
                color={row === 0 ? 'onFill' : 'text'}
                style={[styles.cell, { fontSize }]}
              >
                {cells[index].content}
              </AppText>
            </View>
          ))}
        </View>
      ))}
    </View>
  ));
}

const useStyles = themedStyles((colors) => ({
  table: { marginHorizontal: INSET - (GAP + 2), borderRadius: 6, overflow: 'hidden' },
  row: { flexDirection: 'row', alignItems: 'center' },
  striped: { backgroundColor: colors.tile },
  headings: { backgroundColor: colors.pill },
  cell: { paddingHorizontal: CELL_PADDING, paddingVertical: 6 },
}));
