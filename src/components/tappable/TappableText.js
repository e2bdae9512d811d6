import Hungarian from '../Hungarian.js';
import TappableWords from './TappableWords.js';
import WordTaps from './WordTaps.js';

/**
 * Hungarian whose every word can be tapped to see what it is. `en` is its translation, which goes on
 * a card made from it, and `isOwn` says that the learner wrote it. The rest are AppText's props.
 */
export default function TappableText({ children, en, isOwn, variant = 'body', ...props }) {
  return (
    <WordTaps>
      <Hungarian variant={variant} {...props}>
        <TappableWords hu={children} en={en} isOwn={isOwn} />
      </Hungarian>
    </WordTaps>
  );
}
