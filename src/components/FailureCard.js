import { useEffect } from 'react';
import { announce } from '../device/screenReader';
import AppText from './AppText.js';
import Card from './Card.js';

/** Why a call to the server failed, and perhaps what to do. */
export default function FailureCard({ message, advice }) {
  // A phone's screen reader does not speak an alert of its own accord.
  useEffect(() => {
    announce(message);
  }, [message]);

  return (
    <Card role="alert" tone="sheet">
      <AppText variant="strong" color="wrong">
        {message}
      </AppText>
      {Boolean(advice) && <AppText variant="small">{advice}</AppText>}
    </Card>
  );
}
