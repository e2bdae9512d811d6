import LeaveDialog from '../../components/LeaveDialog.js';

export default function ExitDialog({ guard, saveFailed }) {
  return (
    <LeaveDialog
      guard={guard}
      event={{ type: 'leave' }}
      title="Leave this session?"
      message={
        saveFailed
          ? 'Your latest answers could not be saved. If you leave now, they are lost.'
          : 'Your answers so far are kept, but an unfinished session earns no token or streak day.'
      }
      cancelLabel="Keep going"
    />
  );
}
