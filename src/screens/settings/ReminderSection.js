import { useEffect, useState } from 'react';
import { Linking } from 'react-native';
import AppText from '../../components/AppText.js';
import Card from '../../components/Card.js';
import SelectField from '../../components/SelectField.js';
import SwitchRow from '../../components/SwitchRow.js';
import TextLink from '../../components/TextLink.js';
import { onForeground } from '../../device/foreground.js';
import { askToRemind, CAN_REMIND, mayRemind } from '../../device/reminders';
import { usePreference } from '../../state/usePreference.js';

const HOURS = Array.from({ length: 24 }, (_, value) => ({ value, label: `${value}:00` }));

export default function ReminderSection() {
  const [{ isOn, hour }, setReminder] = usePreference('reminder');
  const [isRefused, setIsRefused] = useState(false);
  const change = (fields) => setReminder((reminder) => ({ ...reminder, ...fields }));

  useEffect(() => {
    if (!isOn) return;
    const check = async () => setIsRefused(!(await mayRemind()));
    check();
    return onForeground(check);
  }, [isOn]);

  // It goes on even if refused, so that allowing it in the phone's settings is the last step.
  async function turn(isWanted) {
    setIsRefused(isWanted && !(await askToRemind()));
    change({ isOn: isWanted });
  }

  if (!CAN_REMIND) return null;
  return (
    <Card>
      <SwitchRow
        label="Daily reminder"
        caption="Only on a day when you have not yet passed a lesson or drill."
        value={isOn}
        onChange={turn}
      />
      {isOn && (
        <SelectField
          inRow
          label="Time"
          title="Remind me at"
          options={HOURS}
          value={hour}
          onChange={(chosen) => change({ hour: chosen })}
        />
      )}
      {isOn && isRefused && (
        <>
          <AppText role="alert" variant="small" color="wrong">
            No reminder will come until you allow notifications for Ragozó.
          </AppText>
          <TextLink label="Open the phone’s settings" onPress={() => Linking.openSettings()} />
        </>
      )}
    </Card>
  );
}
