import { useEffect } from 'react';
import AppText from '../../components/AppText.js';
import Button from '../../components/Button.js';
import ButtonRow from '../../components/ButtonRow.js';
import Card from '../../components/Card.js';
import { counted } from '../../components/counted.js';
import Meter from '../../components/Meter.js';
import Title from '../../components/Title.js';
import { mayEraseUnlessInstalled } from '../../device/browserStorage';
import { announce } from '../../device/screenReader';
import { timeOf } from '../../learning/calendar.js';
import { useBackUp, useRestore } from '../../state/useBackup.js';
import { WHY_INSTALL } from '../home/SafetyHint.js';

const WORKING = { checking: 'Checking the file', restoring: 'Restoring' };

const listed = ({ words, cards, answers, lessons, days, hasStory }) =>
  [
    counted(words, 'word'),
    counted(cards, 'card'),
    counted(answers, 'answer'),
    `${counted(lessons, 'lesson')} passed`,
    counted(days, 'active day'),
    ...(hasStory ? ['My story'] : []),
  ]
    .map((item) => item.replaceAll(' ', '\u00A0'))
    .join(', ');

function Overview({ onRestore }) {
  const { backedUpAt, isBusy, backUp } = useBackUp();
  return (
    <>
      <AppText variant="strong">
        {backedUpAt === null ? 'No backup yet' : `Last backup: ${timeOf(backedUpAt)}`}
      </AppText>
      <AppText variant="small">
        One file holds your words, cards, history, story and settings. It is not encrypted, so keep
        it somewhere private, off this device. It restores on any phone or browser.
      </AppText>
      {mayEraseUnlessInstalled() && <AppText variant="small">{WHY_INSTALL}</AppText>}
      <ButtonRow>
        <Button label={isBusy ? 'Saving…' : 'Save a backup'} disabled={isBusy} onPress={backUp} />
        <Button label="Restore…" kind="secondary" disabled={isBusy} onPress={onRestore} />
      </ButtonRow>
    </>
  );
}

function Preview({ backup: { madeAt, contents }, cancel, restore }) {
  const summary = `Backup of ${timeOf(madeAt)}`;
  useEffect(() => {
    announce(summary);
  }, [summary]);
  return (
    <>
      <Card tone="sheet">
        <AppText variant="strong">{summary}</AppText>
        <AppText>{listed(contents)}</AppText>
      </Card>
      <AppText variant="small">
        Restoring adds this to what is here and removes nothing. It also brings back what you have
        deleted or reset since then. Settings that you have changed here stay.
      </AppText>
      <ButtonRow>
        <Button label="Cancel" kind="secondary" onPress={cancel} />
        <Button label="Restore" onPress={restore} />
      </ButtonRow>
    </>
  );
}

// The preview is no dialog, since iOS cannot show one while its file picker is closing.
export default function BackupSection() {
  const { step, progress, problem, choose, ...asking } = useRestore();
  const percent = Math.round(100 * progress);
  useEffect(() => {
    if (problem) announce(problem);
  }, [problem]);

  return (
    <Card>
      <Title>Backup</Title>
      {problem && (
        <AppText variant="strong" color="wrong">
          {problem}
        </AppText>
      )}
      {step === 'idle' && <Overview onRestore={choose} />}
      {step === 'asking' && <Preview {...asking} />}
      {step in WORKING && (
        <Card tone="sheet">
          <AppText variant="strong">
            {WORKING[step]}… {percent}%
          </AppText>
          <Meter label={WORKING[step]} done={percent} total={100} />
        </Card>
      )}
    </Card>
  );
}
