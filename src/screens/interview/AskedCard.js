import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { View } from 'react-native';
import AppText from '../../components/AppText.js';
import Card from '../../components/Card.js';
import IconButton from '../../components/IconButton.js';
import { NO_FOCUS_RING } from '../../components/layout.js';
import Row from '../../components/Row.js';
import Tap from '../../components/Tap.js';
import TappableText from '../../components/tappable/TappableText.js';
import { startReadingAt } from '../../device/focus';
import { spellOut } from '../../grammar/numbers/index.js';
import { cuesIn, gistOf, givesAway, translationOf } from '../../learning/interview/questions.js';
import { useSpeech } from '../../state/SpeechProvider.js';
import { useToday } from '../../state/useToday.js';
import { RADIUS, shadow, themedStyles } from '../../theme.js';
import Cues from './Cues.js';

const SPEAKER = 68;

function Help({ label, ...tap }) {
  const styles = useStyles();
  return (
    <Tap style={styles.help} {...tap}>
      <AppText variant="small" centred style={styles.bold}>
        {label}
      </AppText>
    </Tap>
  );
}

/** The official's question. Its text is nowhere on the page until it is asked for or `isRevealed`. */
export default function AskedCard({ question, hasNoText, isRevealed, onSpeak }) {
  const styles = useStyles();
  const { canSpeak, isVoiceMissing, speak, stop } = useSpeech();
  const isOwn = givesAway(question, useToday());
  const [turn, setTurn] = useState(0);
  const [isTextWanted, setIsTextWanted] = useState(false);
  const start = useRef(null);
  const wording = question.wordings[turn % question.wordings.length];
  const hasText = !hasNoText && (isTextWanted || isRevealed || isVoiceMissing);

  function play(isSlow) {
    onSpeak();
    speak(spellOut(wording), { isBundled: !isOwn, isSlow });
  }

  const ask = useEffectEvent(() => play(false));
  useEffect(() => {
    ask();
    return stop;
  }, [wording, canSpeak, stop]);

  useEffect(() => {
    startReadingAt(start.current);
  }, []);

  return (
    <Card ref={start} tabIndex={-1} style={NO_FOCUS_RING}>
      {canSpeak && (
        <IconButton
          icon="volume-high"
          size={32}
          label="Replay"
          color="onPrimary"
          style={styles.speaker}
          onPress={() => play(false)}
        />
      )}
      <Row wrap style={styles.helps}>
        {canSpeak && <Help label="Slower" onPress={() => play(true)} />}
        <Help label="Other words" onPress={() => setTurn(turn + 1)} />
        {!hasText && !hasNoText && <Help label="Show text" onPress={() => setIsTextWanted(true)} />}
      </Row>
      {hasText && (
        <View testID="asked" style={styles.text}>
          <TappableText
            variant="heading"
            centred
            en={translationOf(wording, question)}
            isOwn={isOwn}
          >
            {wording}
          </TappableText>
          {isRevealed && (
            <>
              <AppText color="mutedText" centred>
                {gistOf(wording, question)}
              </AppText>
              <Cues cues={cuesIn(wording, question)} centred />
            </>
          )}
        </View>
      )}
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  speaker: {
    alignSelf: 'center',
    width: SPEAKER,
    height: SPEAKER,
    borderRadius: SPEAKER / 2,
    backgroundColor: colors.control,
  },
  helps: { gap: 6 },
  help: {
    ...shadow,
    flexGrow: 1,
    paddingHorizontal: 6,
    borderRadius: RADIUS,
    backgroundColor: colors.tile,
  },
  bold: { fontWeight: 'bold' },
  text: { gap: 2 },
}));
