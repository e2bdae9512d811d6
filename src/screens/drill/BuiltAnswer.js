import { useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import AppText from '../../components/AppText.js';
import { useShield } from '../../components/DoubleTapShield.js';
import Hungarian, { IN_HUNGARIAN } from '../../components/Hungarian.js';
import Tap from '../../components/Tap.js';
import { moveKeyboardTo } from '../../device/focus';
import { announce } from '../../device/screenReader';
import { fieldBox, GAP, RADIUS, shadow, TARGET, themedStyles } from '../../theme.js';
import GivenAnswer from './GivenAnswer.js';

const TILE_GAP = 6;
const TRAY_EDGE = TILE_GAP + 2;

function WordTile({ text, disabled, ...tap }) {
  const styles = useStyles();
  return (
    <Tap
      {...IN_HUNGARIAN}
      {...tap}
      disabled={disabled}
      style={[styles.tile, disabled && styles.used]}
    >
      <Hungarian variant="heading" color={disabled ? 'mutedText' : 'text'} centred>
        {text}
      </Hungarian>
    </Tap>
  );
}

/** A tile is laid by a tap, and taken back by another. It leaves its place empty, so that none moves. */
export default function BuiltAnswer({ question: { tiles }, answer, draft, checkButton }) {
  const styles = useStyles();
  const raiseShield = useShield();
  const [bankHeight, setBankHeight] = useState(TARGET);
  const bank = useRef([]);
  const lastMoved = useRef(null);
  const laid = draft.value;

  // The tile that had the keyboard is gone, so it goes on to the nearest that is free.
  useEffect(() => {
    if (lastMoved.current === null) return;
    const free = [...tiles.keys()].filter((at) => !laid.includes(at));
    const next = free.find((at) => at >= lastMoved.current) ?? free[0];
    moveKeyboardTo(bank.current[next] ?? checkButton.current);
    announce(`${laid.length} of ${tiles.length} laid`);
  }, [laid, tiles, checkButton]);

  if (answer) {
    return (
      <GivenAnswer correct={answer.correct} hasVerdict={answer.correct}>
        {answer.response.join(' ')}
      </GivenAnswer>
    );
  }

  function lay(at) {
    lastMoved.current = at;
    draft.change([...laid, at]);
  }

  function takeBack(at) {
    // The next tile slides under the finger.
    raiseShield();
    lastMoved.current = at;
    draft.change(laid.filter((other) => other !== at));
  }

  return (
    <>
      <View
        role="group"
        aria-label="Your sentence"
        style={[styles.tray, styles.tiles, { minHeight: bankHeight + 2 * TRAY_EDGE }]}
      >
        {laid.map((at) => (
          <WordTile key={at} testID="laid-tile" text={tiles[at]} onPress={() => takeBack(at)} />
        ))}
        {laid.length === 0 && (
          <AppText color="mutedText" style={styles.hint}>
            Tap the words in order.
          </AppText>
        )}
      </View>
      <View
        role="group"
        aria-label="Words to lay"
        style={[styles.tiles, styles.bank]}
        onLayout={({ nativeEvent }) => setBankHeight(nativeEvent.layout.height)}
      >
        {tiles.map((text, at) => (
          <WordTile
            key={at}
            ref={(view) => {
              bank.current[at] = view;
            }}
            testID="tile"
            text={text}
            disabled={laid.includes(at)}
            onPress={() => lay(at)}
          />
        ))}
      </View>
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', alignContent: 'flex-start', gap: TILE_GAP },
  tray: { ...fieldBox(colors), padding: TILE_GAP },
  bank: { justifyContent: 'center', paddingHorizontal: TRAY_EDGE },
  hint: { padding: GAP },
  tile: {
    ...shadow,
    maxWidth: '100%',
    paddingHorizontal: GAP,
    borderRadius: RADIUS,
    backgroundColor: colors.tile,
  },
  used: { boxShadow: 'none', backgroundColor: colors.disabled, opacity: 0.4 },
}));
