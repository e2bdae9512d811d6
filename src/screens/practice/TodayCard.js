import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText.js';
import Button from '../../components/Button.js';
import Card from '../../components/Card.js';
import Row from '../../components/Row.js';
import Title from '../../components/Title.js';
import { describeParts, partsLeft, timeLeft } from './todayWording.js';
import { useOpenPart } from './useOpenPart.js';

/** The day's plan in a line, and the one tap that starts or resumes it. */
export default function TodayCard({ plan }) {
  const { parts, current, isStarted } = plan;
  const navigation = useNavigation();
  const openPart = useOpenPart(plan);
  const done = describeParts(parts.filter(({ status }) => status === 'done'));

  function start() {
    navigation.navigate('Today');
    openPart();
  }

  return (
    <Card>
      <Row wrap style={styles.top}>
        <Title>Today</Title>
        <AppText variant="small" color="mutedText">
          {current ? `${timeLeft(parts)}${isStarted ? ' left' : ''}` : 'finished'}
        </AppText>
      </Row>
      <AppText variant="small">
        {current ? describeParts(partsLeft(parts)) : done || 'Every part was skipped.'}
      </AppText>
      {current ? (
        <Button
          label={isStarted ? 'Resume' : 'Start'}
          aria-label={`${isStarted ? 'Resume' : 'Start'} Today`}
          onPress={start}
        />
      ) : (
        <Button
          kind="secondary"
          label="See what you did"
          onPress={() => navigation.navigate('Today')}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  top: { justifyContent: 'space-between' },
});
