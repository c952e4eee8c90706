import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Field } from '@/components/forms/Field';
import { FormPage } from '@/components/pages/FormPage';
import { DraftPhotos } from '@/components/photos/AddPhotos';
import { Text } from '@/components/Text';
import { useJumps } from '@/hooks/useJumps';
import { useObservationForm } from '@/hooks/useObservationForm';

export function ObservationFormScreen({ route: { params }, navigation }) {
  const { draft, save, waitingFor } = useObservationForm(params);
  const jumps = useJumps();
  const onSaved = ({ id }) =>
    params.id ? navigation.goBack() : navigation.replace('Observation', { id });
  const submit = () => draft.submit(save, { onSaved, onProblem: jumps.to });
  return (
    <FormPage
      title="Observation"
      subtitle={draft.values.classroomName}
      draft={draft}
      jumps={jumps}
      waitingFor={waitingFor}
      actions={
        <Button
          grows
          title={params.id ? 'Save observation' : 'Start observation'}
          busy={draft.busy}
          onPress={submit}
        />
      }
    >
      <Card>
        <Field
          label="What do you want to observe?"
          placeholder="For example, how children move from centers to circle time"
          lines={4}
          problemRef={jumps.place('request')}
          {...draft.field('request')}
        />
        <Text kind="small">
          You can add responses, notes and photos at any time. Coaches can read it and comment.
        </Text>
      </Card>
      <DraftPhotos draft={draft} />
    </FormPage>
  );
}
