import { Porch } from '@/components/auth/Porch';
import { Button } from '@/components/Button';
import { useServices } from '@/contexts/ServicesContext';

export function RecoveryScreen({ onRetry, onBack }) {
  const { cache } = useServices();
  return (
    <Porch
      title="Something went wrong"
      text="This screen couldn’t be shown. Your drafts and unsent work are safe."
    >
      {/* A damaged saved copy is the likeliest cause, and it can be read again. */}
      <Button title="Try again" icon="refresh" onPress={() => cache.clear().finally(onRetry)} />
      {onBack && <Button kind="outline" title="Go back" onPress={onBack} />}
    </Porch>
  );
}
