import { useIsFocused } from '@react-navigation/native';
import { FOI_DOMAINS, RATING_LABELS } from '@transom/domain/fidelity';
import { dotted } from '@transom/domain/text';
import { useState } from 'react';
import { Button } from '@/components/Button';
import { FormPage } from '@/components/pages/FormPage';
import { Notice } from '@/components/Panel';
import { Text } from '@/components/Text';
import { FocusQuestion, Question } from '@/components/walkthroughs/Question';
import { RatingCard } from '@/components/walkthroughs/RatingCard';
import { WalkthroughAnswers } from '@/components/walkthroughs/WalkthroughAnswers';
import { useBackButton } from '@/hooks/useBackButton';
import { useJumps } from '@/hooks/useJumps';
import { useSchoolClock } from '@/hooks/useSchoolClock';
import { useWalkthroughForm } from '@/hooks/useWalkthroughForm';

const STEPS = ['Part A · Ratings', 'Part B · Questions', 'Review'];
const [PART_A, PART_B, REVIEW] = STEPS;
const SCALE = dotted(...RATING_LABELS.map((label, rating) => `${rating} ${label}`));

export function WalkthroughFormScreen({ route: { params }, navigation }) {
  const { draft, save, waitingFor, source, rate, answer, sight } = useWalkthroughForm(params);
  const { values, problems } = draft;
  const [step, setStep] = useState(PART_A);
  const jumps = useJumps();
  const { when } = useSchoolClock();

  function goTo(next) {
    setStep(next);
    jumps.toTop();
  }
  const previous = STEPS[STEPS.indexOf(step) - 1];
  useBackButton(useIsFocused() && previous && (() => goTo(previous)));

  const submit = () =>
    draft.submit(save, {
      onSaved: ({ id }) =>
        params.id ? navigation.goBack() : navigation.replace('Walkthrough', { id }),
      onProblem(gap) {
        setStep(FOI_DOMAINS.includes(gap) ? PART_A : PART_B);
        jumps.to(gap);
      },
    });
  const onward = {
    [PART_A]: { title: 'Continue to Part B', onPress: () => goTo(PART_B) },
    [PART_B]: { title: 'Continue to review', onPress: () => goTo(REVIEW) },
    [REVIEW]: { title: params.id ? 'Save correction' : 'Submit walkthrough', onPress: submit },
  };

  return (
    <FormPage
      title={values.classroomName ? `${values.classroomName} walkthrough` : 'Walkthrough'}
      tabs={{ names: STEPS, chosen: step, onChoose: goTo }}
      draft={draft}
      jumps={jumps}
      waitingFor={waitingFor}
      actions={<Button grows busy={draft.busy} {...onward[step]} />}
    >
      {step === PART_A && (
        <Text kind="tiny" centered>
          {SCALE}
        </Text>
      )}
      {step === PART_A &&
        values.partA.map(({ domain, rating }) => (
          <RatingCard
            key={domain}
            ref={jumps.place(domain)}
            domain={domain}
            rating={rating}
            problem={problems[domain]}
            onRate={rate}
          />
        ))}
      {step === PART_B &&
        values.partB.map((asked) => (
          <Question
            key={asked.questionId}
            ref={jumps.place(asked.questionId)}
            asked={asked}
            problem={problems[asked.questionId]}
            onAnswer={answer}
          />
        ))}
      {step === PART_B && source && (
        <Text kind="small" centered>
          Stage {values.stage} questions · {source}
        </Text>
      )}
      {step === PART_B && values.focusStrategy && (
        <FocusQuestion strategy={values.focusStrategy} seen={values.focusSeen} onAnswer={sight} />
      )}
      {step === REVIEW && values.observedAt && (
        <Notice icon="time" text={`Observed ${when(values.observedAt)}`} />
      )}
      {step === REVIEW && <WalkthroughAnswers walkthrough={values} />}
    </FormPage>
  );
}
