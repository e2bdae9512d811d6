import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText.js';
import Card from '../../components/Card.js';
import Hungarian from '../../components/Hungarian.js';
import Row from '../../components/Row.js';
import TextLink from '../../components/TextLink.js';
import { fixFor } from '../../learning/wordFiles/remedies.js';
import { GAP } from '../../theme.js';

// A cell of any length may come in a file, and its row says that it is too long.
const shown = (text) => (text.length > 600 ? `${text.slice(0, 600)}…` : text);

function toneOf({ problem, remark }) {
  if (remark) return 'tile';
  if (!problem) return 'card';
  return problem.isBlocking ? 'wrongTile' : 'sheet';
}

function remarkOn({ place, problem, remark, isFilledIn }) {
  if (remark) return `${place} ${remark}`;
  if (!problem) return isFilledIn && 'The meaning is from the dictionary.';
  return `${place} ${problem.reason}${problem.isBlocking ? '' : ' It is added as it is.'}`;
}

/** A row of an import's preview, with why it needs a look and what may put it right. */
export default function ImportRow({ row, onFix, onEdit }) {
  const needsLook = row.problem && !row.remark;
  const fix = useMemo(() => needsLook && fixFor(row), [needsLook, row]);
  const remark = remarkOn(row);
  return (
    <Card tone={toneOf(row)} style={styles.card}>
      <Row>
        <Hungarian variant="strong" style={styles.side}>
          {shown(row.hu)}
        </Hungarian>
        <AppText style={styles.side}>{shown(row.en)}</AppText>
      </Row>
      {row.notes !== '' && (
        <AppText variant="small" color="mutedText">
          {shown(row.notes)}
        </AppText>
      )}
      {row.list !== '' && (
        <AppText variant="label" color="mutedText">
          {row.list}
        </AppText>
      )}
      {remark && <AppText variant="small">{remark}</AppText>}
      {needsLook && (
        <Row wrap style={styles.links}>
          {fix && (
            <TextLink
              label={`Use “${[fix.hu, fix.en].filter(Boolean).join(' – ')}”`}
              onPress={() => onFix(fix)}
              style={styles.link}
            />
          )}
          <TextLink label="Edit" aria-label={`Edit ${row.place}`} onPress={onEdit} />
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2 },
  side: { flex: 1 },
  links: { justifyContent: 'flex-end', rowGap: 0, columnGap: 2 * GAP, marginBottom: -GAP },
  link: { flexShrink: 1 },
});
