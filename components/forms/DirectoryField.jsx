import { useState } from 'react';
import { useDirectory } from '@/hooks/useDirectory';
import { ChoiceSheet } from '../sheets/ChoiceSheet';
import { Loaded } from '../states/Loaded';
import { Text } from '../Text';
import { PickerField } from './PickerField';

const LISTS = {
  children: {
    label: 'Child',
    ask: 'Choose a child',
    search: 'Search by name or room',
    none: 'No children are enrolled yet.',
  },
  rooms: {
    label: 'Classroom',
    ask: 'Choose a classroom',
    search: 'Search classrooms',
    none: 'No classrooms yet.',
  },
};
const NO_CHOICE = { value: null, label: 'None', name: null };

function DirectorySheet({ of, inRoom, optional, ...choice }) {
  const { read, ...lists } = useDirectory();
  const options = lists[of].filter(({ classroomId }) => !inRoom || classroomId === inRoom);
  const { ask, search, none } = LISTS[of];
  return (
    <ChoiceSheet
      {...choice}
      title={ask}
      searchLabel={search}
      options={optional && options.length ? [NO_CHOICE, ...options] : options}
      empty={
        <Loaded read={read}>
          {() => (
            <Text kind="quiet" centered>
              {none}
            </Text>
          )}
        </Loaded>
      }
    />
  );
}

/** Picks one `of` the school's "children" or "rooms". `inRoom` keeps to one room's children. */
export function DirectoryField({ of, shown, problem, ...choice }) {
  const [open, setOpen] = useState(false);
  const { label, ask } = LISTS[of];
  return (
    <>
      <PickerField
        label={label}
        shown={shown}
        placeholder={choice.optional ? 'None' : ask}
        problem={problem}
        onPress={() => setOpen(true)}
      />
      {open && <DirectorySheet {...choice} of={of} onClose={() => setOpen(false)} />}
    </>
  );
}
