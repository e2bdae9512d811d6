import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText.js';
import Button from '../../components/Button.js';
import Card from '../../components/Card.js';
import { useShield } from '../../components/DoubleTapShield.js';
import Row from '../../components/Row.js';
import TextLink from '../../components/TextLink.js';
import Title from '../../components/Title.js';
import { AIMS } from '../../learning/plan/aim.js';
import { useAim } from '../../state/useAim.js';
import { useStored } from '../../state/useStored.js';
import { hasProgress } from '../../storage/progress.js';
import InterviewDate from '../practice/InterviewDate.js';

/** The one thing that a new learner is asked. It is a card, so that it stands in nobody's way. */
export default function FirstQuestion() {
  const navigation = useNavigation();
  const raiseShield = useShield();
  const [{ start }, change] = useAim();
  const isUnderWay = useStored(['session', 'flashcard'], hasProgress);
  const [isFollowingUp, setIsFollowingUp] = useState(false);
  const aim = isFollowingUp && AIMS.find(({ value }) => value === start);
  if (isUnderWay !== false || (start && !aim)) return null;

  function answer(value) {
    // Other controls move under the finger.
    raiseShield();
    setIsFollowingUp(value !== 'skipped');
    change({ start: value });
  }

  function begin() {
    setIsFollowingUp(false);
    navigation.navigate('Today', { leadsOn: true });
  }

  return (
    <Card tone="sheet">
      <Row>
        <Title style={styles.title}>{aim ? aim.label : 'Where are you starting?'}</Title>
        {aim ? (
          <TextLink label="Later" onPress={() => setIsFollowingUp(false)} />
        ) : (
          <TextLink
            label="Skip"
            aria-label="Skip this question"
            onPress={() => answer('skipped')}
          />
        )}
      </Row>
      {aim ? (
        <>
          <AppText>{aim.effect} You can change this in Settings.</AppText>
          {start === 'interview' && <InterviewDate />}
          <Button label={aim.firstStep} onPress={begin} />
        </>
      ) : (
        AIMS.map(({ value, label }) => (
          <Button key={value} kind="secondary" label={label} onPress={() => answer(value)} />
        ))
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
});
