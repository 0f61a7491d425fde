import { Dialog } from './Dialog';

/** A Dialog for an action that completes at once, so that confirming also closes it. */
export function ConfirmationDialog({ onConfirm, onClose, ...props }) {
  function confirmAndClose() {
    onClose();
    onConfirm();
  }
  return <Dialog {...props} onConfirm={confirmAndClose} onClose={onClose} />;
}
