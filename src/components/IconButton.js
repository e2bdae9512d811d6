import { StyleSheet } from 'react-native';
import Icon from './Icon.js';
import Tap from './Tap.js';

export default function IconButton({ icon, label, color, size, style, ...props }) {
  return (
    <Tap aria-label={label} style={[styles.button, style]} {...props}>
      <Icon name={icon} color={color} size={size} />
    </Tap>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center' },
});
