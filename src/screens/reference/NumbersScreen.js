import { DateTime } from 'luxon';
import { useMemo } from 'react';
import Card from '../../components/Card.js';
import Heading from '../../components/Heading.js';
import RichText from '../../components/RichText.js';
import { dateInDigits } from '../../grammar/numbers/index.js';
import { search } from '../../learning/search/index.js';
import { useToday } from '../../state/useToday.js';
import LookupPage from './lookup/LookupPage.js';
import MatchList from './lookup/MatchList.js';

const EXAMPLES = ['1987', '1921-ben', 'március 14-én', '14:30', '7:45-kor', '3.', '2012'];

const RULES = [
  'A date goes year, month, day, and its day is an ordinal with an ending: *tizennegyedike*, “on” it *tizennegyedikén*.',
  'An ending suits the last word that is said: *1921-ben*, but *1923-ban*.',
  'The clock counts towards the next hour: *fél három* is 2:30.',
];

function Examples({ onOpen }) {
  const today = useToday();
  const matches = useMemo(() => {
    const { year, month, day } = DateTime.fromISO(today);
    return [dateInDigits({ year, month, day }), ...EXAMPLES].map(
      (text) => search(text, { wholeOnly: true }).matches[0],
    );
  }, [today]);
  const header = (
    <>
      <Card tone="sheet">
        {RULES.map((rule) => (
          <RichText key={rule} variant="small">
            {rule}
          </RichText>
        ))}
      </Card>
      <Heading>Today, and other examples</Heading>
    </>
  );
  return <MatchList matches={matches} onOpen={onOpen} header={header} />;
}

export default function NumbersScreen() {
  return (
    <LookupPage
      Idle={Examples}
      label="Number, date or time"
      placeholder="1987, 15 March 1848, 14:30"
    />
  );
}
