import { Porch } from '@/components/auth/Porch';
import { Button } from '@/components/Button';
import { useServices } from '@/contexts/ServicesContext';

export function RecoveryScreen({ onRetry, onBack }) {
  const { cache, connection } = useServices();
  // A damaged saved copy is the likeliest cause, but offline the saved copies are all there is.
  const tryAgain = () => (connection.isOnline() ? cache.clear().finally(onRetry) : onRetry());
  return (
    <Porch
      title="Something went wrong"
      text="This screen couldn’t be shown. Your drafts and unsent work are safe."
    >
      <Button title="Try again" icon="refresh" onPress={tryAgain} />
      {onBack && <Button kind="outline" title="Go back" onPress={onBack} />}
    </Porch>
  );
}
