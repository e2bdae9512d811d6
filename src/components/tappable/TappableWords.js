import { Fragment, useContext, useMemo } from 'react';
import { sentencesOf } from '../../learning/reader/layout.js';
import Sentence from './Sentence.js';
import { PickContext } from './WordTaps.js';

/** Hungarian inside a text that is inside WordTaps. */
export default function TappableWords({ hu, en, isOwn, stressed, style }) {
  const pick = useContext(PickContext);
  const sentences = useMemo(() => {
    const texts = sentencesOf(hu);
    return texts.map((text) => ({ hu: text, en: texts.length === 1 ? en : undefined, isOwn }));
  }, [hu, en, isOwn]);
  return sentences.map((sentence, at) => (
    <Fragment key={at}>
      {at > 0 && ' '}
      <Sentence sentence={sentence} stressed={stressed} onPick={pick} style={style} />
    </Fragment>
  ));
}
