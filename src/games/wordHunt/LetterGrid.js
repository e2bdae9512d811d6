import { useRef, useState } from 'react';
import { View } from 'react-native';
import Hungarian from '../../components/Hungarian.js';
import { useColumnWidth } from '../../components/layout.js';
import Tap from '../../components/Tap.js';
import { RADIUS, shadow, themedStyles } from '../../theme.js';
import { clamp, ON_BOARD } from '../parts/board.js';
import DragArea from '../parts/DragArea.js';
import { COLUMNS, describePlace, ROWS } from './grid.js';
import Stroke from './Stroke.js';

// Like a keyboard's keys, cells are lower than a thumb where a small phone has no more room.
const LOWEST_CELL = 28;
// A browser can follow the end of a drag with a click on the cell where it began.
const STRAY_CLICK = 50;

export default function LetterGrid({ letters, lines, anchor, isEnabled, onMove }) {
  const styles = useStyles();
  const width = Math.floor(useColumnWidth() / COLUMNS);
  const [room, setRoom] = useState(0);
  const height = clamp(Math.floor(room / ROWS), LOWEST_CELL, 1.15 * width);
  const cell = { width, height };
  const [drag, setDrag] = useState(null);
  const gesture = useRef({ from: 0, hasJustEnded: false });

  const cellAt = ({ x, y }) =>
    clamp(Math.floor(y / height), 0, ROWS - 1) * COLUMNS +
    clamp(Math.floor(x / width), 0, COLUMNS - 1);

  function follow(event) {
    if (cellAt(event) !== drag?.to) setDrag({ from: gesture.current.from, to: cellAt(event) });
  }

  function release(event, isComplete) {
    const { from } = gesture.current;
    const to = cellAt(event);
    gesture.current.hasJustEnded = true;
    setTimeout(() => (gesture.current.hasJustEnded = false), STRAY_CLICK);
    setDrag(null);
    if (isComplete) onMove(from === to ? { type: 'touch', cell: to } : { type: 'trace', from, to });
  }

  function touch(place) {
    if (!gesture.current.hasJustEnded) onMove({ type: 'touch', cell: place });
  }

  const chosen = drag ?? (anchor === null ? null : { from: anchor, to: anchor });
  return (
    <View style={styles.room} onLayout={(event) => setRoom(event.nativeEvent.layout.height)}>
      <DragArea
        isEnabled={isEnabled}
        onTouch={(event) => (gesture.current.from = cellAt(event))}
        onMove={follow}
        onRelease={release}
        style={[styles.grid, { width: COLUMNS * width }]}
      >
        {lines.map((line) => (
          <Stroke
            key={line.join()}
            from={line[0]}
            to={line.at(-1)}
            cell={cell}
            tone="rightTile"
            ink="right"
          />
        ))}
        {chosen && <Stroke {...chosen} cell={cell} tone="hintTile" ink="heading" />}
        {letters.map((letter, place) => (
          <Tap
            key={place}
            aria-label={`${letter}, ${describePlace(place)}`}
            disabled={!isEnabled}
            style={[styles.cell, cell]}
            onPress={() => touch(place)}
          >
            <Hungarian
              {...ON_BOARD}
              variant="strong"
              centred
              style={{ fontSize: 0.45 * Math.min(width, height) }}
            >
              {letter}
            </Hungarian>
          </Tap>
        ))}
      </DragArea>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  room: {
    flexGrow: 1,
    minHeight: ROWS * LOWEST_CELL,
    alignItems: 'center',
    justifyContent: 'center',
  },
  grid: {
    ...shadow,
    position: 'absolute',
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: RADIUS,
    backgroundColor: colors.card,
  },
  cell: { minWidth: 0, minHeight: 0 },
}));
