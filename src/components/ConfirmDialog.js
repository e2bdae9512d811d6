import AppText from './AppText.js';
import Button from './Button.js';
import ButtonRow from './ButtonRow.js';
import Dialog from './Dialog.js';

/** Asks before something is given up. The safe answer comes first. */
export default function ConfirmDialog({
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  children,
  ...dialog
}) {
  return (
    <Dialog {...dialog}>
      {children}
      <AppText centred>{message}</AppText>
      <ButtonRow>
        <Button label={cancelLabel} onPress={dialog.onCancel} />
        <Button label={confirmLabel} kind="secondary" onPress={onConfirm} />
      </ButtonRow>
    </Dialog>
  );
}
