import { StyleSheet } from 'react-native';
import { GAP } from '../theme.js';
import AppText from './AppText.js';
import Card from './Card.js';
import Icon from './Icon.js';
import Row from './Row.js';
import Title from './Title.js';

/** An empty or error state: what is so, and in `text` and the children, what to do next. */
export default function Message({ icon, title, text, children }) {
  return (
    <Card style={styles.card}>
      {icon && (
        <Row style={styles.icon}>
          <Icon name={icon} size={40} color="emblem" />
        </Row>
      )}
      <Title centred>{title}</Title>
      {Boolean(text) && <AppText centred>{text}</AppText>}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 2 * GAP },
  icon: { justifyContent: 'center' },
});
