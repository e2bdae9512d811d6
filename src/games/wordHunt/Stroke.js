import { StyleSheet, View } from 'react-native';
import { useColors } from '../../theme.js';
import { columnOf, rowOf } from './grid.js';

/** A ring drawn round the letters from one cell to another, as with a pencil. */
export default function Stroke({ from, to, cell, tone, ink }) {
  const colors = useColors();
  const across = (columnOf(to) - columnOf(from)) * cell.width;
  const down = (rowOf(to) - rowOf(from)) * cell.height;
  const height = 0.78 * Math.min(cell.width, cell.height);
  const width = Math.hypot(across, down) + height;
  const place = {
    left: (columnOf(from) + 0.5) * cell.width + (across - width) / 2,
    top: (rowOf(from) + 0.5) * cell.height + (down - height) / 2,
    width,
    height,
    transform: [{ rotate: `${Math.atan2(down, across)}rad` }],
  };
  return (
    <View
      style={[
        styles.stroke,
        place,
        { backgroundColor: `${colors[tone]}AA`, borderColor: colors[ink] },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  stroke: { position: 'absolute', borderWidth: 2, borderRadius: 99, pointerEvents: 'none' },
});
