import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Button from '../../../components/Button.js';
import MenuCard from '../../../components/MenuCard.js';
import Message from '../../../components/Message.js';
import TextLink from '../../../components/TextLink.js';
import { announce } from '../../../device/screenReader';
import { draftFrom } from '../../../learning/search/myWords.js';
import { pagesFor } from '../../../learning/search/pages.js';
import { kindOf } from '../../../learning/search/wording.js';
import { GAP } from '../../../theme.js';
import Corrections from './Corrections.js';
import MatchList from './MatchList.js';

const NOTHING = 'No entry found';

const isGuess = ({ via }) => via === 'guess';

const lastResortLabel = (match) => `Treat “${match.lemma}” as a ${kindOf(match)}, by rule`;

/** What `useSearch` gives, on the screen. */
export default function Results({ result, forLearning, onOpen, onOpenPage, onCorrect }) {
  const navigation = useNavigation();
  const { query, problem, lastResorts } = result;
  const pages = pagesFor(query, result.matches);
  // What names a page is no misspelling, and no unknown word to guess at.
  const corrections = pages.length > 0 ? [] : result.corrections;
  const matches = result.matches.filter((match) => pages.length === 0 || !isGuess(match));
  // Once the mistake is named, a table built on it is no answer, and it is no word to keep.
  const isMistake = corrections.some(({ kind }) => kind);
  const shown = isMistake ? matches.filter((match) => !isGuess(match)) : matches;
  const isSettled = Boolean(problem) || pages.length > 0;
  const isUnknown = !isSettled && matches.every(({ via }) => via === 'guess' || via === 'partial');
  const isEmpty = !isSettled && matches.every(isGuess) && corrections.length === 0;
  const news =
    problem ??
    (pages[0] && `Grammar: ${pages[0].title}`) ??
    (corrections[0] ? `Did you mean ${corrections[0].text}?` : matches.length === 0 && NOTHING);

  useEffect(() => {
    if (news) announce(news);
  }, [news]);

  const addOwn = (
    <Button
      label="Add your own word"
      kind="secondary"
      onPress={() => navigation.navigate('WordForm', draftFrom(query))}
    />
  );
  const pageCards = pages.map(({ id, title, summary }) => (
    <MenuCard
      key={id}
      icon="book"
      title={title}
      subtitle={summary}
      onPress={() => onOpenPage(id)}
    />
  ));
  const header =
    (pages.length > 0 && <View style={styles.pages}>{pageCards}</View>) ||
    (problem && <Message icon="alert-circle" title="That cannot be looked up" text={problem} />) ||
    (corrections.length > 0 && <Corrections corrections={corrections} onChoose={onCorrect} />) ||
    (isEmpty && forLearning && (
      <Message title={NOTHING} text="Try fewer letters, or another meaning.">
        {addOwn}
      </Message>
    )) ||
    (matches.length === 0 && (
      <Message icon="search" title={NOTHING} text="Check the spelling, or try its English." />
    ));
  const footer = (
    <>
      {[
        ...(isSettled ? [] : lastResorts),
        ...(isMistake ? matches.filter(isGuess).slice(0, 1) : []),
      ].map((match) => (
        <TextLink key={match.id} label={lastResortLabel(match)} onPress={() => onOpen(match)} />
      ))}
      {forLearning && isUnknown && !isEmpty && !isMistake && addOwn}
    </>
  );

  return (
    <MatchList
      matches={shown}
      canAdd={forLearning}
      exampleOf={forLearning && !isUnknown && shown[0]}
      onOpen={onOpen}
      header={header}
      footer={footer}
    />
  );
}

const styles = StyleSheet.create({ pages: { gap: GAP } });
