import { SIGHTING_LABELS } from '@transom/domain/focus';
import { Card } from '../Card';
import { Chips } from '../Chips';
import { Stack } from '../Flow';
import { Field, Problem } from '../forms/Field';
import { Text } from '../Text';

function Prompt({ text, about }) {
  return (
    <Stack gap="none">
      <Text kind="lead" heading={2}>
        {text}
      </Text>
      <Text kind="small">{about}</Text>
    </Stack>
  );
}

// A second tap on the chosen chip takes the answer back.

export function Question({
  asked: { questionId, text, required, choices, answer },
  problem,
  onAnswer,
  ref,
}) {
  return (
    <Card ref={ref} role="group" aria-label={text} wrong={problem}>
      <Prompt text={text} about={required ? 'Required' : 'Optional'} />
      {choices.length > 0 ? (
        <Chips
          onCard
          label={text}
          options={choices}
          value={answer}
          onChange={(choice) => onAnswer(questionId, choice === answer ? '' : choice)}
        />
      ) : (
        <Field
          unlabelled
          label={text}
          lines={3}
          value={answer}
          onChange={(typed) => onAnswer(questionId, typed)}
        />
      )}
      <Problem text={problem} />
    </Card>
  );
}

const SIGHTINGS = Object.entries(SIGHTING_LABELS).map(([value, label]) => ({ value, label }));

export function FocusQuestion({ strategy, seen, onAnswer }) {
  return (
    <Card title={`Focus: ${strategy.title}`}>
      <Prompt text={strategy.lookFor ?? 'Did you see it in use?'} about="Optional" />
      <Chips
        onCard
        label="Did you see it?"
        options={SIGHTINGS}
        value={seen}
        onChange={(choice) => onAnswer(choice === seen ? null : choice)}
      />
    </Card>
  );
}
