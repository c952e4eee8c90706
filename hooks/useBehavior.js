import { incidentProblems, requestProblems } from '@transom/domain/forms';
import { ROUTES } from '@/config/routes';
import { useViewer } from '@/contexts/ViewerContext';
import { useAction } from './useAction';
import { useDirectory } from './useDirectory';
import { useDraft } from './useDraft';
import { useListWithUnsent, useQueue, useRecordWithUnsent } from './useOutbox';
import { usePagedRead } from './useRead';

const countOf = ({ data, readMore }) => data?.length && `${data.length}${readMore ? '+' : ''}`;

const visitTime = ({ nextVisitAt }) => Date.parse(nextVisitAt) || 0;

/** Children with no visit scheduled come first. */
const byNextVisit = ({ data, ...read }) => ({
  ...read,
  data: data && [...data].sort((a, b) => visitTime(a) - visitTime(b)),
});

export function useBehaviorLists(segment) {
  const reads = {
    Requests: usePagedRead(ROUTES.pendingRequests),
    Enrolled: byNextVisit(usePagedRead(ROUTES.consultations.list())),
    Incidents: useListWithUnsent('incident', ROUTES.incidents.list(), undefined, {
      enabled: segment === 'Incidents',
    }),
  };
  return {
    read: reads[segment],
    counts: { Requests: countOf(reads.Requests), Enrolled: countOf(reads.Enrolled) },
  };
}

/** The props of a draft's child picker, and the chosen child. */
function useChildChoice({ values, problems, change }) {
  const child = useDirectory().children.find(({ value }) => value === values.studentId);
  const picker = {
    of: 'children',
    value: values.studentId,
    shown: child && `${child.name} · ${child.about}`,
    problem: problems.studentId,
    onChoose: ({ value }) => change({ studentId: value }),
  };
  return { child, picker };
}

const BLANK_INCIDENT = {
  studentId: null,
  type: '',
  antecedent: '',
  behavior: '',
  consequence: '',
  at: null,
};

/** Corrects the incident `id`, or else records a new one. */
export function useIncidentForm({ id, studentId }) {
  const viewer = useViewer();
  const queue = useQueue('incident');
  const original = useRecordWithUnsent('incident', ROUTES.incidents, id);
  const draft = useDraft(
    `incident/${id ?? studentId ?? 'new'}`,
    original.formValues(BLANK_INCIDENT, { studentId }),
    incidentProblems,
  );
  const { child, picker } = useChildChoice(draft);

  function save(values) {
    const body = { ...values, at: values.at ?? new Date().toISOString() };
    const shown = {
      studentName: original.data?.studentName ?? child?.name ?? 'Child',
      classroomName: original.data?.classroomName ?? child?.classroomName,
      recordedBy: viewer.uid,
      recordedByName: viewer.name,
    };
    return queue({ body, shown }, { draft, done: id ? 'Correction saved.' : 'Incident recorded.' });
  }
  return { original, draft, picker, save, childName: original.data?.studentName ?? picker.shown };
}

export function useRequestForm({ studentId = null }, onSent) {
  const draft = useDraft(
    `request/${studentId ?? 'new'}`,
    { studentId, reason: '' },
    requestProblems,
  );
  const send = useAction({
    path: ROUTES.requests.list(),
    done: 'Request submitted.',
    inline: true,
    onDone(request) {
      onSent(request);
      draft.discard();
    },
  });
  // Without the draft's id: after a lost answer, a changed draft must not pass for the first one.
  const save = ({ id, ...request }) => send.run(request);
  return { draft, send, save, picker: useChildChoice(draft).picker };
}
