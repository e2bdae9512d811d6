import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Card from '../../components/Card.js';
import DoubleTapShield from '../../components/DoubleTapShield.js';
import { NO_FOCUS_RING } from '../../components/layout.js';
import Title from '../../components/Title.js';
import { startReadingAt } from '../../device/focus';
import { GAP, SHEET_RADIUS } from '../../theme.js';

/** The card that ends a run, read from its title. A `score` sits close under that. */
export default function ResultSheet({ title, score, children }) {
  const heading = useRef(null);
  useEffect(() => {
    startReadingAt(heading.current);
  }, []);

  return (
    <Card tone="sheet" style={styles.sheet}>
      <View>
        <Title ref={heading} tabIndex={-1} centred style={styles.title}>
          {title}
        </Title>
        {score}
      </View>
      {children}
      <DoubleTapShield />
    </Card>
  );
}

const styles = StyleSheet.create({
  sheet: { borderRadius: SHEET_RADIUS, padding: 1.6 * GAP, gap: 1.2 * GAP },
  title: { ...NO_FOCUS_RING, fontSize: 24 },
});
