import { StyleSheet } from 'react-native';
import Title from './Title.js';

/** The centred capitals over a part of a page. */
export default function Heading({ children }) {
  return (
    <Title centred style={styles.heading}>
      {children}
    </Title>
  );
}

const styles = StyleSheet.create({
  heading: { textTransform: 'uppercase', marginTop: 4 },
});
