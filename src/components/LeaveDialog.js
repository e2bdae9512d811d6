import { useState } from 'react';
import { usePresentation } from '../state/usePresentation.js';
import ConfirmDialog from './ConfirmDialog.js';
import Reaction from './Reaction.js';

/** `guard` comes from useLeaveGuard. Each time it asks, the Owl has something new to say of `event`. */
export default function LeaveDialog({ guard, event, ...words }) {
  const [timesStayed, setTimesStayed] = useState(0);
  const presentation = usePresentation(Array(timesStayed + 1).fill(event));

  function stay() {
    setTimesStayed(timesStayed + 1);
    guard.stay();
  }

  return (
    <ConfirmDialog
      {...words}
      visible={guard.isAsking}
      confirmLabel="Leave"
      onCancel={stay}
      onConfirm={guard.leave}
    >
      <Reaction presentation={presentation} />
    </ConfirmDialog>
  );
}
