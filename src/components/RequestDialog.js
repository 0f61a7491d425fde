import { getErrorMessage } from '../helpers/messages';
import { useRequest } from '../hooks/useRequest';
import { Dialog } from './Dialog';

/** A Dialog that runs the asynchronous `request`, and offers Retry if it fails. */
export function RequestDialog({ request, confirmLabel, ...props }) {
  const { isPending, error, sendRequest } = useRequest();
  return (
    <Dialog
      {...props}
      isBusy={isPending}
      errorMessage={error && getErrorMessage(error)}
      confirmLabel={error ? 'Retry' : confirmLabel}
      onConfirm={() => sendRequest(request)}
    />
  );
}
