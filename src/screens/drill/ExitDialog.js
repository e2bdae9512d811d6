import { useState } from 'react';
import ConfirmDialog from '../../components/ConfirmDialog.js';
import Reaction from '../../components/Reaction.js';
import { usePresentation } from '../../state/usePresentation.js';

const LEAVE = { type: 'leave' };

/** `guard` comes from useLeaveGuard. Each time it asks, the Owl has something new to say. */
export default function ExitDialog({ guard, saveFailed }) {
  const [timesStayed, setTimesStayed] = useState(0);
  const presentation = usePresentation(Array(timesStayed + 1).fill(LEAVE));

  function stay() {
    setTimesStayed(timesStayed + 1);
    guard.stay();
  }

  return (
    <ConfirmDialog
      visible={guard.isAsking}
      title="Leave this session?"
      message={
        saveFailed
          ? 'Your latest answers could not be saved. If you leave now, they are lost.'
          : 'Your answers so far are kept, but an unfinished session earns no token or streak day.'
      }
      cancelLabel="Keep going"
      confirmLabel="Leave"
      onCancel={stay}
      onConfirm={guard.leave}
    >
      <Reaction presentation={presentation} />
    </ConfirmDialog>
  );
}
