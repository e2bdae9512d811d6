import { useLayoutEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText.js';
import Button from '../../components/Button.js';
import Icon from '../../components/Icon.js';
import { TwoColumns, useIsSideways } from '../../components/layout.js';
import Message from '../../components/Message.js';
import Meter from '../../components/Meter.js';
import Page from '../../components/Page.js';
import Tap from '../../components/Tap.js';
import { useTappedWord } from '../../components/tappable/useTappedWord.js';
import WordCard from '../../components/tappable/WordCard.js';
import TextLink from '../../components/TextLink.js';
import VoiceNotice from '../../components/VoiceNotice.js';
import { WARM_UP_STEPS } from '../../learning/reader/lookUps.js';
import { useReadAloud } from '../../state/useReadAloud.js';
import { useSteps } from '../../state/useSteps.js';
import TextBody from './TextBody.js';
import TextQuestions, { useAnswers } from './TextQuestions.js';

function ReadAloudButton({ isOn, onPress }) {
  return (
    <Tap onPress={onPress} style={styles.aloud}>
      <Icon name={isOn ? 'stop' : 'play'} size={18} color="onFill" />
      <AppText color="onFill" maxFontSizeMultiplier={1.3}>
        {isOn ? 'Stop' : 'Read aloud'}
      </AppText>
    </Tap>
  );
}

/** A text to tap through and to hear. A bundled one has its English and its questions too. */
export default function TextScreen({ navigation, route, text }) {
  const sentences = useMemo(() => text.paragraphs.flat(), [text]);
  const [tapped, pick] = useTappedWord(sentences);
  const { canSpeak, heard, start, stop } = useReadAloud(sentences);
  const [isHidden, setIsHidden] = useState(Boolean(route.params.isHeardFirst));
  const [showsEnglish, setShowsEnglish] = useState(false);
  const answers = useAnswers(text.questions);
  const isSideways = useIsSideways();
  useSteps(WARM_UP_STEPS);

  // From the tapped word on, so that a long text can be taken up again.
  const toggle = () => (heard ? stop() : start(tapped?.sentence));
  useLayoutEffect(() => {
    const headerRight = () =>
      canSpeak && !isHidden && <ReadAloudButton isOn={heard} onPress={toggle} />;
    navigation.setOptions({ headerRight });
  });

  const questions = text.questions && <TextQuestions {...answers} />;
  if (isHidden) {
    return (
      <Page>
        <Message icon="headset" title={text.english} text="Listen, try the questions, then read.">
          <Meter
            label="Sentences heard"
            done={sentences.indexOf(heard) + 1}
            total={sentences.length}
          />
          <Button
            label={heard ? 'Stop' : 'Listen'}
            icon={heard ? 'stop' : 'play'}
            disabled={!canSpeak}
            onPress={toggle}
          />
          <Button label="Show the text" kind="secondary" onPress={() => setIsHidden(false)} />
        </Message>
        <VoiceNotice />
        {questions}
      </Page>
    );
  }

  const top = text.questions && (
    <View style={styles.english}>
      <TextLink
        label={showsEnglish ? 'Hide the English' : 'Show the English'}
        onPress={() => setShowsEnglish(!showsEnglish)}
      />
    </View>
  );
  const foot = (
    <>
      <VoiceNotice />
      {questions}
    </>
  );
  return (
    <TwoColumns value={isSideways && tapped !== null}>
      <Page scroll={false} footer={tapped && <WordCard tapped={tapped} />}>
        <TextBody {...{ text, tapped, heard, showsEnglish, top, foot }} onPick={pick} />
      </Page>
    </TwoColumns>
  );
}

const styles = StyleSheet.create({
  aloud: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  english: { alignItems: 'flex-end' },
});
