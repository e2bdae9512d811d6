import { useEffect, useEffectEvent, useRef } from 'react';
import { View } from 'react-native';
import AppText from '../../components/AppText.js';
import Button from '../../components/Button.js';
import ButtonRow from '../../components/ButtonRow.js';
import Card from '../../components/Card.js';
import Hungarian from '../../components/Hungarian.js';
import { startReadingAt } from '../../device/focus';
import { useSpeech } from '../../state/SpeechProvider.js';
import { englishOf } from './wording.js';

/** The prompt of a question that is heard. Its text is nowhere on the page until it `isAnswered`. */
export default function HeardCard({ question, isAnswered }) {
  const { canSpeak, speak } = useSpeech();
  const play = (isSlow) => speak(question.heard, { isBundled: !question.hasOwnText, isSlow });
  const english = englishOf(question);
  const replay = useRef(null);

  const begin = useEffectEvent(() => {
    startReadingAt(replay.current);
    play(false);
  });
  useEffect(() => begin(), []);

  return (
    <Card>
      <ButtonRow>
        <Button
          ref={replay}
          icon="volume-high"
          label="Replay"
          disabled={!canSpeak}
          onPress={() => play(false)}
        />
        <Button kind="secondary" label="Slower" disabled={!canSpeak} onPress={() => play(true)} />
      </ButtonRow>
      {isAnswered && (
        <View>
          <Hungarian testID="prompt" variant="heading" centred>
            {question.heard}
          </Hungarian>
          {Boolean(english) && (
            <AppText variant="strong" color="ending" centred>
              {english}
            </AppText>
          )}
        </View>
      )}
    </Card>
  );
}
