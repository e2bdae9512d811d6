import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard, View } from 'react-native';
import { column } from '../../../components/layout.js';
import Page from '../../../components/Page.js';
import TextField from '../../../components/TextField.js';
import { didYouMean } from '../../../learning/search/didYouMean.js';
import { search } from '../../../learning/search/index.js';
import { verbOf } from '../../../learning/search/matches.js';
import { withRecent } from '../../../learning/search/recent.js';
import { matchParams } from '../../../learning/search/wordIds.js';
import { usePreference } from '../../../state/usePreference.js';
import { useSearch } from '../../../state/useSearch.js';
import Results from './Results.js';

/**
 * The one search: a field over its results, or while it is empty over `Idle`, which gets `onOpen`.
 * With `verbs="first"` a verb opens its conjugation. The other props are the field's.
 */
export default function LookupPage({ verbs, forLearning, Idle, ...field }) {
  const navigation = useNavigation();
  const [typed, setTyped] = useState('');
  const [, setRecent] = usePreference('recentLookups');
  const result = useSearch(typed, verbs);

  function open(match) {
    Keyboard.dismiss();
    if (match.ending) return navigation.navigate('Topic', { pageId: match.ending.pageId });
    setRecent((ids) => withRecent(ids, match));
    const params = matchParams(match);
    const verb = verbs && verbOf(match);
    if (!verb) return navigation.navigate('Word', params);
    // A dictionary form opens the table as a whole; any other form opens on its cell.
    navigation.navigate('Conjugation', {
      verbId: verb.key,
      cell: params.text === verb.id ? null : params.cell,
    });
  }

  function openBest() {
    const [best] = search(typed, { verbs }).matches;
    const isCorrected = best?.via === 'guess' && didYouMean(typed).length > 0;
    if (best && !isCorrected) open(best);
  }

  return (
    <Page scroll={false}>
      <View style={column}>
        <TextField
          search
          value={typed}
          onChangeText={setTyped}
          onSubmitEditing={openBest}
          {...field}
        />
      </View>
      {result.query.trim() === '' ? (
        <Idle onOpen={open} />
      ) : (
        <Results result={result} forLearning={forLearning} onOpen={open} onCorrect={setTyped} />
      )}
    </Page>
  );
}
