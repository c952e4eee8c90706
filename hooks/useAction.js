import { useMutation } from '@tanstack/react-query';
import { useServices } from '@/contexts/ServicesContext';
import { toast } from '@/utils/toast';

/**
 * A write that the server must decide on the spot, so it is never queued. A refusal is a toast, or
 * with `inline` it is left in `problem` for the form to show.
 */
export function useAction({ path, done, onDone, inline = false }) {
  const { call, cache } = useServices();
  const { mutate, isPending, error } = useMutation({
    mutationFn: (body) => call(path, { method: 'POST', body }),
    async onSuccess(record) {
      await cache.refresh();
      if (done) toast.done(done);
      onDone?.(record);
    },
    onError({ status, message }) {
      if (!inline) toast.problem(message);
      // Somebody else got there first, so the screen is out of date.
      if (status === 409) cache.refresh();
    },
  });
  return { run: (body) => mutate(body), busy: isPending, problem: error?.message };
}
