import { instantOf, wallClock } from '@transom/domain/calendar';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Chips } from '@/components/Chips';
import { Columns } from '@/components/Flow';
import { DateField } from '@/components/forms/DateField';
import { DirectoryField } from '@/components/forms/DirectoryField';
import { Field, Problem } from '@/components/forms/Field';
import { FormPage } from '@/components/pages/FormPage';
import { INCIDENT_CHIPS } from '@/constants/labels';
import { useIncidentForm } from '@/hooks/useBehavior';
import { useJumps } from '@/hooks/useJumps';
import { useSchoolClock } from '@/hooks/useSchoolClock';

function ChipsOrWords({ label, options, ...field }) {
  return (
    <>
      <Chips onCard label={label} options={options} value={field.value} onChange={field.onChange} />
      <Field
        unlabelled
        label={`${label}, in your own words`}
        placeholder="Or in your own words"
        {...field}
      />
    </>
  );
}

export function IncidentFormScreen({ route: { params = {} }, navigation }) {
  const { original, draft, picker, save, childName } = useIncidentForm(params);
  const childIsGiven = Boolean(params.id ?? params.studentId);
  const { values, problems, change, field } = draft;
  const { timeZone, now } = useSchoolClock();
  const jumps = useJumps();
  const [date, time] = wallClock(values.at ?? now, timeZone).split('T');
  const setClock = (...parts) => change({ at: instantOf(parts.join('T'), timeZone) });
  const submit = () => draft.submit(save, { onSaved: navigation.goBack, onProblem: jumps.to });

  return (
    <FormPage
      tint="purple"
      title={params.id ? 'Correct incident' : 'Record incident'}
      subtitle={childIsGiven && childName}
      draft={draft}
      jumps={jumps}
      waitingFor={original.awaited}
      actions={<Button grows title="Save incident" busy={draft.busy} onPress={submit} />}
    >
      {!childIsGiven && (
        <Card ref={jumps.place('studentId')}>
          <DirectoryField {...picker} />
        </Card>
      )}
      <Card ref={jumps.place('type')} title="What happened">
        <ChipsOrWords label="Type" options={INCIDENT_CHIPS.type} {...field('type')} />
        <Field
          label="What did the child do?"
          lines={2}
          problemRef={jumps.place('behavior')}
          {...field('behavior')}
        />
      </Card>
      <Card ref={jumps.place('antecedent')} title="What came before" aside="Optional">
        <ChipsOrWords
          label="Antecedent"
          options={INCIDENT_CHIPS.antecedent}
          {...field('antecedent')}
        />
      </Card>
      <Card ref={jumps.place('consequence')} title="What came after" aside="Optional">
        <ChipsOrWords
          label="Consequence"
          options={INCIDENT_CHIPS.consequence}
          {...field('consequence')}
        />
      </Card>
      <Card ref={jumps.place('at')} title="When" aside="School time">
        <Columns>
          <DateField label="Date" value={date} onChange={(day) => setClock(day, time)} />
          <DateField
            label="Time"
            mode="time"
            value={time}
            onChange={(clock) => setClock(date, clock)}
          />
        </Columns>
        <Problem text={problems.at} />
      </Card>
    </FormPage>
  );
}
