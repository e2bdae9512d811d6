import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard, View } from 'react-native';
import { column } from '../../../components/layout.js';
import Page from '../../../components/Page.js';
import TextField from '../../../components/TextField.js';
import { didYouMean } from '../../../learning/search/didYouMean.js';
import { search } from '../../../learning/search/index.js';
import { verbOf } from '../../../learning/search/matches.js';
import { pagesFor } from '../../../learning/search/pages.js';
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

  function openPage(pageId) {
    Keyboard.dismiss();
    navigation.navigate('Topic', { pageId });
  }

  function open(match) {
    if (match.ending) return openPage(match.ending.pageId);
    Keyboard.dismiss();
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
    const { matches } = search(typed, { verbs });
    const [[best], [page]] = [matches, pagesFor(typed, matches)];
    // A word of the dictionary comes before the page that it also names: clock.
    if (page && (!best?.entry || best.via === 'partial' || /[ -]/.test(typed.trim())))
      return openPage(page.id);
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
        <Results
          result={result}
          forLearning={forLearning}
          onOpen={open}
          onOpenPage={openPage}
          onCorrect={setTyped}
        />
      )}
    </Page>
  );
}
