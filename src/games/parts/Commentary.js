import Celebration from '../../components/artwork/Celebration.js';
import Reaction from '../../components/Reaction.js';
import { answerEvents } from '../../learning/presentation.js';
import { usePresentation } from '../../state/usePresentation.js';
import { useAnnouncement } from './useAnnouncement.js';

// At rest, so that nothing bursts over a board that has yet to be read.
const START = { type: 'gameStart', atRest: true };

/**
 * What the Owl or Enthusiastic Mode makes of the latest of a game's `answers`, in a strip that keeps
 * its height so that the board stays put. A screen reader hears it after the `announcement`.
 */
export default function Commentary({ answers, announcement }) {
  const presentation = usePresentation([START, ...answerEvents(answers)]);
  useAnnouncement(announcement, presentation.line);
  return (
    <>
      <Celebration key={`celebration ${answers.length}`} presentation={presentation} />
      <Reaction key={answers.length} presentation={presentation} isCompact />
    </>
  );
}
