import { useNavigation } from '@react-navigation/native';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import AppText from '../../../components/AppText.js';
import Card from '../../../components/Card.js';
import IconButton from '../../../components/IconButton.js';
import RichText from '../../../components/RichText.js';
import TextLink from '../../../components/TextLink.js';
import { describeCell, explain, whyEmpty } from '../../../grammar/verbs/index.js';
import { GAP, TARGET, themedStyles } from '../../../theme.js';
import FormText from './FormText.js';

const ROLE_NAMES = {
  prefix: 'prefix',
  stem: 'stem',
  link: 'linking vowel',
  tense: 'tense mark',
  ending: 'ending',
  auxiliary: 'helper verb',
};

// The n of látnom stands where a tense's mark would.
const INFINITIVE_ROLE_NAMES = { ...ROLE_NAMES, tense: 'infinitive mark' };

function rolesOf(form, { tense }) {
  const names = tense === 'personalInfinitive' ? INFINITIVE_ROLE_NAMES : ROLE_NAMES;
  return form.parts.flatMap((part) => names[part.role] ?? []).join(' + ');
}

/** The notes on a cell: all of the first form's, then what sets each other form apart. */
export function notesOn(verb, cell) {
  const [first, ...others] = explain(verb, cell);
  if (!first) return [whyEmpty(verb, cell)];
  const told = new Set(first.rules.map((rule) => rule.id));
  const differences = others.map((form) => {
    const rule = form.rules.find(({ id }) => !told.has(id));
    if (rule) told.add(rule.id);
    return rule?.note ?? `Also right: *${form.text}*${form.label ? ` (${form.label})` : ''}.`;
  });
  return [...first.rules.map((rule) => rule.note), ...differences];
}

/** The selected cell taken apart. It stays under the page, so a tap never moves the table. */
export default function CellSheet({ verb, cell, onClose }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { height } = useWindowDimensions();
  const [form] = explain(verb, cell);
  const pageId = form?.rules[0].pageId;

  return (
    <Card tone="sheet" style={styles.sheet}>
      <ScrollView
        key={describeCell(cell)}
        tabIndex={0}
        style={{ maxHeight: 0.3 * height }}
        contentContainerStyle={styles.content}
      >
        <View style={styles.title}>
          {form && <FormText form={form} joiner=" + " variant="heading" />}
          <AppText variant="small" color="mutedText">
            {[describeCell(cell), form && rolesOf(form, cell)].filter(Boolean).join(' · ')}
          </AppText>
        </View>
        {notesOn(verb, cell).map((note) => (
          <RichText key={note} variant="small">
            {note}
          </RichText>
        ))}
        {pageId && (
          <TextLink
            role="link"
            label="Read the rule"
            onPress={() => navigation.push('Topic', { pageId })}
          />
        )}
      </ScrollView>
      <IconButton icon="close" label="Close explanation" onPress={onClose} style={styles.close} />
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  sheet: { padding: 0 },
  content: { gap: 4, padding: GAP + 2 },
  title: { paddingRight: TARGET - GAP },
  close: {
    position: 'absolute',
    top: 0,
    right: 0,
    borderRadius: TARGET / 2,
    backgroundColor: colors.sheet,
  },
}));
