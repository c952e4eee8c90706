import { Button } from '@/components/Button';
import { Chips } from '@/components/Chips';
import { SearchField } from '@/components/forms/SearchField';
import { NoteSummary } from '@/components/notes/NoteSummary';
import { TabPage } from '@/components/pages/TabPage';
import { Blank } from '@/components/states/Blank';
import { useViewer } from '@/contexts/ViewerContext';
import { useSavedDraft } from '@/hooks/useDraft';
import { noteDraftName } from '@/hooks/useNoteForm';
import { useNotes } from '@/hooks/useNotes';

const SCOPES = [
  { value: null, label: 'All' },
  { value: 'mine', label: 'Mine' },
  { value: 'shared', label: 'Shared with me', short: 'Shared' },
  { value: 'public', label: 'Public' },
];

export function NotesScreen({ navigation }) {
  const { isPrincipal } = useViewer();
  const { read, notes, scope, setScope, search, setSearch } = useNotes();
  const resumes = Boolean(useSavedDraft(noteDraftName()));
  const firstStep = isPrincipal
    ? 'Write your first with New note. It stays private unless you share it.'
    : 'Notes that principals share with you or make public appear here.';
  return (
    <TabPage
      title="Notes"
      read={read}
      items={notes}
      renderItem={(note) => <NoteSummary note={note} />}
      action={
        isPrincipal && (
          <Button
            icon={resumes ? 'pencil' : 'add'}
            title={resumes ? 'Resume note' : 'New note'}
            onPress={() => navigation.navigate('NoteForm')}
          />
        )
      }
      empty={
        read.data?.length ? (
          <Blank icon="search" title="No matching notes" text="Try other words, or choose All." />
        ) : (
          <Blank icon="document-text" title="No notes" text={firstStep} />
        )
      }
    >
      <Chips
        label="Whose notes"
        options={SCOPES.filter(({ value }) => isPrincipal || value !== 'mine')}
        value={scope}
        onChange={setScope}
      />
      <SearchField label="Search notes" value={search} onChange={setSearch} />
    </TabPage>
  );
}
