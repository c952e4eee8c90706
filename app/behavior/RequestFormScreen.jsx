import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { DirectoryField } from '@/components/forms/DirectoryField';
import { Field, Problem } from '@/components/forms/Field';
import { FormPage } from '@/components/pages/FormPage';
import { Text } from '@/components/Text';
import { useRequestForm } from '@/hooks/useBehavior';
import { useJumps } from '@/hooks/useJumps';

export function RequestFormScreen({ route: { params = {} }, navigation }) {
  const { draft, send, save, picker } = useRequestForm(params, ({ id }) =>
    navigation.replace('Request', { id }),
  );
  const jumps = useJumps();
  const submit = () => draft.submit(save, { onProblem: jumps.to });
  return (
    <FormPage
      tint="purple"
      title="New request"
      subtitle={params.studentId && picker.shown}
      draft={draft}
      jumps={jumps}
      actions={
        <Button grows needsConnection title="Submit request" busy={send.busy} onPress={submit} />
      }
    >
      <Card>
        {!params.studentId && <DirectoryField {...picker} />}
        <Field
          label="Why does this child need a consultation?"
          lines={5}
          problemRef={jumps.place('reason')}
          {...draft.field('reason')}
        />
        <Problem text={send.problem} />
        <Text kind="small">
          It joins the pending requests. Approving it enrolls the child and notifies the coaches.
        </Text>
      </Card>
    </FormPage>
  );
}
