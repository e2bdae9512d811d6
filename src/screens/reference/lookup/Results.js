import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import Button from '../../../components/Button.js';
import Message from '../../../components/Message.js';
import TextLink from '../../../components/TextLink.js';
import { announce } from '../../../device/screenReader';
import { draftFrom } from '../../../learning/search/myWords.js';
import { kindOf } from '../../../learning/search/wording.js';
import Corrections from './Corrections.js';
import MatchList from './MatchList.js';

const NOTHING = 'No entry found';

const isGuess = ({ via }) => via === 'guess';

const lastResortLabel = (match) => `Treat “${match.lemma}” as a ${kindOf(match)}, by rule`;

/** What `useSearch` gives, on the screen. */
export default function Results({ result, forLearning, onOpen, onCorrect }) {
  const navigation = useNavigation();
  const { query, problem, matches, lastResorts, corrections } = result;
  // Once the mistake is named, a table built on it is no answer.
  const isMistake = corrections.some(({ kind }) => kind);
  const shown = isMistake ? matches.filter((match) => !isGuess(match)) : matches;
  const isUnknown = !problem && matches.every(({ via }) => via === 'guess' || via === 'partial');
  const isEmpty = !problem && matches.every(isGuess) && corrections.length === 0;
  const news =
    problem ??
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
  const header =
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
      {[...lastResorts, ...(isMistake ? matches.filter(isGuess).slice(0, 1) : [])].map((match) => (
        <TextLink key={match.id} label={lastResortLabel(match)} onPress={() => onOpen(match)} />
      ))}
      {forLearning && isUnknown && !isEmpty && addOwn}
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
