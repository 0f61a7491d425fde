import { FailureState } from '../components/FailureState';
import { ErrorCode } from '../helpers/errors';

const NEWER_FORMAT_TEXT = {
  title: 'Update Nextmost',
  message: 'Your lists were saved by a newer version. Update the app to open them.',
};
const READ_FAILURE_TEXT = {
  title: 'Couldn’t open your lists',
  message: 'This device’s storage didn’t respond. Check that it has free space, then try again.',
};

export function StorageErrorScreen({ error, onRetry }) {
  const text = error.code === ErrorCode.UNSUPPORTED_FORMAT ? NEWER_FORMAT_TEXT : READ_FAILURE_TEXT;
  return <FailureState {...text} actionLabel="Retry" onAction={onRetry} />;
}
