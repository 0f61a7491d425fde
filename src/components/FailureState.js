import { useTheme } from '../hooks/contexts';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { ScrollContent } from './ScrollContent';

/** Fills the window when the app cannot continue. */
export function FailureState({ title, message, actionLabel, onAction }) {
  const { tw } = useTheme();
  return (
    <ScrollContent style={tw`justify-center`}>
      <EmptyState icon="alert-circle-outline" title={title} message={message}>
        <Button label={actionLabel} onPress={onAction} />
      </EmptyState>
    </ScrollContent>
  );
}
