import { partAOf, ratingsOf } from '@transom/domain/fidelity';
import { questionsIn, walkthroughProblems } from '@transom/domain/forms';
import { ROUTES } from '@/config/routes';
import { useViewer } from '@/contexts/ViewerContext';
import { useClassroom } from './useClassroom';
import { useDraft } from './useDraft';
import { useQueue, useRecordWithUnsent } from './useOutbox';
import { useRead } from './useRead';

// Part B holds each question beside its answer, so a draft keeps the questions it began with.
const check = (walkthrough) => walkthroughProblems(walkthrough, questionsIn(walkthrough.partB));

function blankWalkthrough(room, questions, focus) {
  const asked = questions?.filter(({ stage }) => stage === room?.journeyStage) ?? [];
  return {
    classroomId: room?.id,
    classroomName: room?.name,
    stage: room?.journeyStage,
    observedAt: null,
    partA: partAOf(ratingsOf([])),
    partB: asked.map(({ id, text, required, choices }) => ({
      questionId: id,
      text,
      required,
      choices,
      answer: '',
    })),
    focusId: focus?.id ?? null,
    focusStrategy: focus?.strategy ?? null,
    focusSeen: null,
  };
}

/** Corrects the walkthrough `id`, or else makes a new one of a room. */
export function useWalkthroughForm({ id, classroomId }) {
  const viewer = useViewer();
  const queue = useQueue('walkthrough');
  const original = useRecordWithUnsent('walkthrough', ROUTES.walkthroughs, id);
  const { profile, room } = useClassroom(classroomId);
  const questions = useRead(ROUTES.questions, { enabled: !id });
  const blank = blankWalkthrough(room, questions.data?.items, profile.data?.focus);
  const draft = useDraft(`walkthrough/${id ?? classroomId}`, original.formValues(blank), check);
  const awaited = id ? original.awaited : (!room && profile) || (!questions.data && questions);

  const rate = (domain, rating) =>
    draft.change(({ partA }) => ({
      partA: partA.map((entry) => (entry.domain === domain ? { domain, rating } : entry)),
      // A draft picked up again after weeks describes the room as it was last rated.
      ...(!id && { observedAt: new Date().toISOString() }),
    }));

  function save(values) {
    const { classroomName, focusStrategy, ...body } = values;
    const shown = { ...values, authorUid: viewer.uid, authorName: viewer.name };
    return queue(
      { body, shown },
      { draft, done: id ? 'Correction saved.' : 'Walkthrough submitted.' },
    );
  }
  return {
    draft,
    save,
    waitingFor: awaited,
    source: questions.data?.items.find((one) => one.id === draft.values.partB[0]?.questionId)
      ?.source,
    rate,
    answer: (questionId, answer) =>
      draft.change(({ partB }) => ({
        partB: partB.map((asked) =>
          asked.questionId === questionId ? { ...asked, answer } : asked,
        ),
      })),
    sight: (focusSeen) => draft.change({ focusSeen }),
  };
}
