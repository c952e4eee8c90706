import { useEffect, useRef, useState } from 'react';
import { useStore } from 'zustand';
import { useServices } from '@/contexts/ServicesContext';
import { useViewer } from '@/contexts/ViewerContext';
import { newId } from '@/utils/newId';
import { toast } from '@/utils/toast';

export const STORAGE_FULL = 'This phone’s storage is full, so this could not be saved on it.';

/** The viewer's drafts in the open school. A draft's name is its `kind` of form, then its `subject`. */
export function useSavedDrafts() {
  const prefix = `${useViewer().scope}/`;
  return Object.values(useStore(useServices().drafts.store))
    .filter(({ key }) => key.startsWith(prefix))
    .map((draft) => {
      const [kind, subject] = draft.key.slice(prefix.length).split('/');
      return { ...draft, kind, subject };
    });
}

/** The values of a form's saved draft, if it has one. */
export function useSavedDraft(name) {
  const key = `${useViewer().scope}/${name}`;
  return useStore(useServices().drafts.store, (drafts) => drafts[key]?.values);
}

/**
 * A form's values, saved at every change. `check` is the domain's rule for them; its problems show
 * once `submit` has been tried. A new record gets its id with the first change, and an edit lists the
 * fields that were `edited`.
 */
export function useDraft(name, initial, check) {
  const { drafts } = useServices();
  const { scope, uid } = useViewer();
  const key = `${scope}/${name}`;
  const saved = useSavedDraft(name);
  const [tried, setTried] = useState(false);
  const [busy, setBusy] = useState(false);
  const [unsaved, setUnsaved] = useState(false);
  const arriving = useRef(new Set());
  // Discarding or closing the form calls off a save that is still waiting.
  const interruptions = useRef(0);
  useEffect(() => () => void (interruptions.current += 1), []);
  const values = { ...initial, ...saved };
  const problems = (tried && check(values)) || {};

  /** Takes the changed values, or a function from the latest values to them. */
  async function change(changes) {
    const latest = { id: newId(), ...initial, ...drafts.get(key)?.values };
    const given = typeof changes === 'function' ? changes(latest) : changes;
    const next = { ...latest, ...given };
    if (latest.edited) next.edited = [...new Set([...latest.edited, ...Object.keys(given)])];
    const failed = await drafts.put(key, { key, uid, values: next }).then(
      () => false,
      () => true,
    );
    if (failed && !unsaved) toast.problem(STORAGE_FULL);
    setUnsaved(failed);
  }

  async function discard() {
    setTried(false);
    interruptions.current += 1;
    if (arriving.current.size) await Promise.all(arriving.current);
    return drafts.remove(key);
  }

  /** Runs `save(values)`, which says whether it worked, or else `onProblem(firstWrongField)`. */
  async function submit(save, { onSaved, onProblem } = {}) {
    setBusy(true);
    const before = interruptions.current;
    const allArrived = (await Promise.all(arriving.current)).every(Boolean);
    if (interruptions.current !== before) return setBusy(false);
    const latest = { ...initial, ...drafts.get(key)?.values };
    const found = check(latest);
    setTried(true);
    if (found) onProblem?.(Object.keys(found)[0]);
    const stored = allArrived && !found && (await save(latest));
    // A form on its way out stays busy, so a second tap saves nothing more.
    return stored && onSaved ? onSaved(latest) : setBusy(false);
  }

  /** Holds up saving and discarding until `work`, which changes the draft, says whether it succeeded. */
  function waitFor(work) {
    arriving.current.add(work);
    work.finally(() => arriving.current.delete(work));
  }

  return {
    name,
    waitFor,
    values,
    problems,
    changed: Boolean(saved),
    isSaved: Boolean(saved) && !unsaved,
    busy,
    change,
    discard,
    submit,
    /** The props that tie a control to one value. */
    field: (field) => ({
      value: values[field],
      problem: problems[field],
      onChange: (value) => change({ [field]: value }),
    }),
  };
}
