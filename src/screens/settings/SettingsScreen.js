import { useState } from 'react';
import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText.js';
import Button from '../../components/Button.js';
import ChoiceCard from '../../components/ChoiceCard.js';
import ConfirmDialog from '../../components/ConfirmDialog.js';
import Hungarian from '../../components/Hungarian.js';
import MenuCard from '../../components/MenuCard.js';
import Page from '../../components/Page.js';
import Row from '../../components/Row.js';
import ListenButton from '../../components/ListenButton.js';
import TextLink from '../../components/TextLink.js';
import VoiceNotice from '../../components/VoiceNotice.js';
import { useNotify } from '../../state/NoticeProvider.js';
import { useSettings } from '../../state/useSettings.js';
import { useSave } from '../../state/useStored.js';
import { useSync } from '../../state/SyncProvider.js';
import { resetHistory } from '../../storage/attempts.js';
import CardSettings from '../words/CardSettings.js';
import AimSection from './AimSection.js';
import AppearanceSection from './AppearanceSection.js';
import BackupSection from './BackupSection.js';
import CuratorSection from './CuratorSection.js';
import ReminderSection from './ReminderSection.js';
import SyncSection from './SyncSection.js';

const SPEECH_RATES = [
  { value: 0.6, label: 'Slowest' },
  { value: 0.8, label: 'Slow' },
  { value: 1, label: 'Normal' },
  { value: 1.2, label: 'Fast' },
];
const DAILY_GOALS = [10, 20, 30, 50, 100].map((value) => ({ value, label: String(value) }));
const SAMPLE = 'Jó napot kívánok! Magyarul tanulok.';

export default function SettingsScreen({ navigation }) {
  const [{ speechRate, dailyGoal, mayUseOnlineVoice }, change] = useSettings();
  const [isAskingToReset, setIsAskingToReset] = useState(false);
  const isSyncing = ['on', 'checking', 'failed'].includes(useSync().status);
  const save = useSave();
  const notify = useNotify();

  async function reset() {
    setIsAskingToReset(false);
    if ((await save(resetHistory)).ok) notify({ message: 'History reset' });
  }

  return (
    <Page>
      <ChoiceCard
        label="Speech rate"
        options={SPEECH_RATES}
        value={speechRate}
        onChange={(rate) => change({ speechRate: rate })}
      >
        <Row>
          <Hungarian variant="body" style={styles.sample}>
            {SAMPLE}
          </Hungarian>
          <ListenButton isBundled text={SAMPLE} />
        </Row>
        {mayUseOnlineVoice && (
          <TextLink
            label="Stop sending my own text to the online voice"
            onPress={() => change({ mayUseOnlineVoice: false })}
          />
        )}
      </ChoiceCard>
      <VoiceNotice />
      <ChoiceCard
        label="Daily goal"
        options={DAILY_GOALS}
        value={dailyGoal}
        onChange={(goal) => change({ dailyGoal: goal })}
      >
        <AppText variant="small">
          Answers and card ratings in a day. It never affects your streak.
        </AppText>
      </ChoiceCard>
      <AimSection />
      <CardSettings />
      <ReminderSection />
      <AppearanceSection />
      <BackupSection />
      <SyncSection />
      <CuratorSection />
      <MenuCard
        icon="information-circle"
        title="Credits"
        onPress={() => navigation.navigate('Credits')}
      />
      <Button kind="danger" label="Reset history" onPress={() => setIsAskingToReset(true)} />
      <ConfirmDialog
        visible={isAskingToReset}
        title="Reset history?"
        message={`This clears your answers, today’s included, so they leave the daily goal. It also clears the priority of missed questions and your drill scores${isSyncing ? ', on all your devices' : ''}. It keeps your words, cards, lessons, streak and tokens, and your story and interview marks.`}
        confirmLabel="Reset"
        onConfirm={reset}
        onCancel={() => setIsAskingToReset(false)}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  sample: { flex: 1 },
});
