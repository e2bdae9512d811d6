import { StyleSheet } from 'react-native';
import Icon from './Icon.js';
import Row from './Row.js';

/** A difficulty level from 1 to 3, on a dark ground. */
export default function Stars({ level }) {
  return (
    <Row accessible role="img" aria-label={`Level ${level} of 3`} style={styles.stars}>
      {[1, 2, 3].map((star) => (
        <Icon
          key={star}
          name={star <= level ? 'star' : 'star-outline'}
          size={16}
          color="highlight"
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  stars: { gap: 2 },
});
