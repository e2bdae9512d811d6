import { useState } from 'react';
import { View } from 'react-native';
import AppText from '../../components/AppText.js';
import Card from '../../components/Card.js';
import { counted } from '../../components/counted.js';
import IconButton from '../../components/IconButton.js';
import Row from '../../components/Row.js';
import Title from '../../components/Title.js';
import { dateText } from '../../learning/calendar.js';
import { monthAfter, monthBefore, monthOf, weeksOf } from '../../learning/plan/month.js';
import { RADIUS, themedStyles } from '../../theme.js';

// Seven columns leave no room for larger digits.
const FIT = { variant: 'small', centred: true, maxFontSizeMultiplier: 1.4 };

const usable = (isUsable) => (isUsable ? {} : { disabled: true, color: 'disabled' });

/** A calendar of one month at a time, back to the first of the active `dates`. */
export default function ActiveDays({ dates, today }) {
  const styles = useStyles();
  const [month, setMonth] = useState(monthOf(today));
  const active = dates.filter((date) => monthOf(date) === month);
  const listed = active.map((date) => Number(date.slice(8))).join(', ');

  return (
    <Card>
      <Row>
        <IconButton
          icon="chevron-back"
          label="Earlier month"
          {...usable(dates[0] < month)}
          onPress={() => setMonth(monthBefore(month))}
        />
        <View aria-live="polite" style={styles.name}>
          <Title centred>{dateText(month, 'LLLL yyyy')}</Title>
          <AppText variant="small" color="mutedText" centred>
            {counted(active.length, 'active day')}
          </AppText>
        </View>
        <IconButton
          icon="chevron-forward"
          label="Later month"
          {...usable(month < monthOf(today))}
          onPress={() => setMonth(monthAfter(month))}
        />
      </Row>
      <View accessible role="img" aria-label={`Active days: ${listed || 'none'}`}>
        {[[...'MTWTFSS'], ...weeksOf(month)].map((week, row) => (
          <View key={row} style={styles.week}>
            {week.map((date, place) => {
              const isActive = active.includes(date);
              return (
                <View
                  key={place}
                  style={[styles.day, isActive && styles.active, date === today && styles.today]}
                >
                  <AppText
                    {...FIT}
                    color={isActive ? 'onFill' : 'mutedText'}
                    style={(isActive || row === 0) && styles.bold}
                  >
                    {row === 0 ? date : date && Number(date.slice(8))}
                  </AppText>
                </View>
              );
            })}
          </View>
        ))}
      </View>
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  name: { flex: 1 },
  week: { flexDirection: 'row', gap: 2, marginBottom: 2 },
  day: { flex: 1, minHeight: 36, justifyContent: 'center', borderRadius: RADIUS },
  active: { backgroundColor: colors.banner },
  today: { borderWidth: 2, borderColor: colors.control },
  bold: { fontWeight: 'bold' },
}));
