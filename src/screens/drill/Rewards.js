import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText.js';
import Badge from '../../components/Badge.js';
import Row from '../../components/Row.js';
import { MAX_TOKENS } from '../../learning/streak.js';
import { freePlayNote } from './wording.js';

/** What a pass earned, or the streak alone. Games are talked about only when one is on offer. */
export default function Rewards({ rewards: { streak, tokenEarned }, offer }) {
  return (
    <>
      <Row wrap style={styles.badges}>
        <Badge icon="flame" label={`${streak.current}-day streak`} />
        {tokenEarned !== undefined && (
          <Badge
            icon="ticket"
            label={tokenEarned ? '+1 game token' : `Tokens full at ${MAX_TOKENS}`}
          />
        )}
      </Row>
      {offer && <AppText centred>{freePlayNote(streak)}</AppText>}
    </>
  );
}

const styles = StyleSheet.create({
  badges: { justifyContent: 'center' },
});
