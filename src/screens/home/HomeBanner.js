import { useNavigation } from '@react-navigation/native';
import Button from '../../components/Button.js';
import ButtonRow from '../../components/ButtonRow.js';
import Card from '../../components/Card.js';
import Total from '../../components/Total.js';
import Row from '../../components/Row.js';
import { useStreak } from '../../state/StreakProvider.js';
import { useDrillSetup } from '../../state/useDrillSetup.js';
import { useDueCount } from '../../state/useFlashcards.js';
import { useSettings } from '../../state/useSettings.js';
import { useStored } from '../../state/useStored.js';
import { useToday } from '../../state/useToday.js';
import { countDoneOn } from '../../storage/sessions.js';
import Welcome from './Welcome.js';

const QUICK_DRILL_LENGTH = 10;

export default function HomeBanner() {
  const navigation = useNavigation();
  const today = useToday();
  const streak = useStreak();
  const [{ dailyGoal }] = useSettings();
  const { lastSetup } = useDrillSetup();
  const due = useDueCount();
  const done = useStored(['attempt', 'rating'], countDoneOn, today);

  const quickDrill = () =>
    navigation.navigate('Drill', { kind: 'drill', ...lastSetup, length: QUICK_DRILL_LENGTH });

  return (
    <>
      <Card tone="banner">
        <Row wrap>
          <Total icon="flame" value={streak.current} label="Day streak" />
          <Total icon="albums" value={due ?? '–'} label="Due today" />
          <Total
            icon={done >= dailyGoal ? 'checkmark-circle' : 'flag'}
            value={`${done ?? '–'}/${dailyGoal}`}
            label="Daily goal"
          />
        </Row>
        <ButtonRow>
          <Button
            kind="light"
            label="Continue lesson"
            onPress={() => navigation.navigate('Lesson')}
          />
          <Button kind="light" label="Quick drill" onPress={quickDrill} />
        </ButtonRow>
      </Card>
      <Welcome streak={streak} />
    </>
  );
}
