import { useNavigation } from '@react-navigation/native';
import AppText from '../../components/AppText.js';
import Finale from '../../components/artwork/Finale.js';
import Button from '../../components/Button.js';
import Page from '../../components/Page.js';
import Reaction from '../../components/Reaction.js';
import { PASS_MARK } from '../../learning/scoring.js';
import { useStreak } from '../../state/StreakProvider.js';
import { usePresentation } from '../../state/usePresentation.js';
import { useToday } from '../../state/useToday.js';
import GameButton from '../drill/GameButton.js';
import ResultSheet from '../drill/ResultSheet.js';
import Rewards from '../drill/Rewards.js';
import TodayParts from './TodayParts.js';
import { cardsLeft } from './todayWording.js';

/** What was done today, and the one place in the plan where a game is offered. */
export default function TodayEnd({ plan, atRest }) {
  const navigation = useNavigation();
  const streak = useStreak();
  const isActive = streak.lastActiveDate >= useToday() || plan.hasPass;
  const isWhole = !plan.parts.some(({ isSkipped }) => isSkipped);
  const presentation = usePresentation([
    { type: 'todayDone', passed: plan.hasPass, isWhole, rewards: { streak }, atRest },
  ]);
  const { offer } = presentation;
  const { due } = plan.facts;

  return (
    <Page>
      <Finale presentation={presentation} />
      <ResultSheet title={isActive ? 'Done for today!' : 'That was today’s plan'}>
        <TodayParts plan={plan} />
        <Reaction presentation={presentation} />
        {isActive ? (
          <Rewards rewards={{ streak }} offer={offer} />
        ) : (
          <AppText centred>
            A pass of {PASS_MARK}% in any lesson or drill will still make the day count.
          </AppText>
        )}
        {due > 0 && (
          <>
            <AppText centred>{cardsLeft(due)}</AppText>
            <Button label="Review the rest" onPress={() => navigation.navigate('Flashcards')} />
          </>
        )}
        {offer && <GameButton />}
        <Button
          label={offer ? 'Skip' : 'Done'}
          kind={isActive && !offer && due === 0 ? 'primary' : 'secondary'}
          onPress={() => navigation.popToTop()}
        />
        <AppText variant="small" color="mutedText" centred>
          Tomorrow’s plan will be on the Practice tab.
        </AppText>
        <Button
          label="Another round"
          kind={isActive ? 'secondary' : 'primary'}
          onPress={plan.planAgain}
        />
      </ResultSheet>
    </Page>
  );
}
