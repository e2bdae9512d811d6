import Ionicons from '@expo/vector-icons/Ionicons';
import { View } from 'react-native';
import { useColors } from '../theme.js';

/** Decoration, hidden from screen readers. Its box holds the place while the font loads. */
export default function Icon({ name, size = 22, color = 'heading' }) {
  const colors = useColors();
  return (
    <View
      aria-hidden
      style={{ width: size, height: size, alignItems: 'center', justifyContent: 'center' }}
    >
      <Ionicons name={name} size={size} color={colors[color]} />
    </View>
  );
}
