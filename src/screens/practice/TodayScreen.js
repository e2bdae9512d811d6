import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import AppText from '../../components/AppText.js';
import Button from '../../components/Button.js';
import ButtonRow from '../../components/ButtonRow.js';
import Card from '../../components/Card.js';
import { useShield } from '../../components/DoubleTapShield.js';
import Page from '../../components/Page.js';
import { useCaughtUp } from '../../state/useStored.js';
import { useToday } from '../../state/useToday.js';
import { useTodayPlan } from '../../state/useTodayPlan.js';
import TodayEnd from './TodayEnd.js';
import TodayParts from './TodayParts.js';
import { timeLeft } from './todayWording.js';
import { useOpenPart } from './useOpenPart.js';

/** Leads from one part of the day's plan to the next. With `leadsOn` it opens that part at once. */
export default function TodayScreen({ navigation, route }) {
  // A plan that is under way at midnight is seen through.
  const [date] = useState(useToday());
  const plan = useTodayPlan(date);
  const openPart = useOpenPart(plan);
  const isFocused = useIsFocused();
  const raiseShield = useShield();
  const [wasUnderWay, setWasUnderWay] = useState(false);
  if (plan?.current && !wasUnderWay) setWasUnderWay(true);

  function skip() {
    raiseShield();
    plan.skip();
  }

  // The part that has just ended is still the current one until its session has been read back.
  const leadsOn = useCaughtUp(Boolean(route.params?.leadsOn)) && Boolean(plan);
  const leadOn = useEffectEvent(() => {
    navigation.setParams({ leadsOn: undefined });
    if (plan.current) openPart();
  });
  useEffect(() => {
    if (leadsOn) leadOn();
  }, [leadsOn]);

  if (!plan) return <Page />;
  // The end waits under the last part's own, so that it is celebrated when it is seen.
  if (!plan.current) return isFocused ? <TodayEnd plan={plan} atRest={!wasUnderWay} /> : <Page />;

  const footer = (
    <ButtonRow>
      <Button kind="secondary" label="Skip this part" onPress={skip} />
      <Button label={plan.isStarted ? 'Resume' : 'Start'} onPress={openPart} />
    </ButtonRow>
  );
  return (
    <Page footer={footer}>
      <Card>
        <TodayParts plan={plan} />
      </Card>
      <AppText variant="small" centred>
        That is {timeLeft(plan.parts)}. You can leave, and go on later today.
      </AppText>
    </Page>
  );
}
