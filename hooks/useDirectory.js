import { compareText, dotted } from '@transom/domain/text';
import { ROUTES } from '@/config/routes';
import { isGone } from '@/services/readCache';
import { useRead } from './useRead';

const byName = (a, b) => compareText(a.name, b.name);

function childOption({ id, displayName: name, studentNumber }, room) {
  const hasNamesake = room.children.some((other) => other.id !== id && other.displayName === name);
  const about = dotted(room.name, hasNamesake && `student number ${studentNumber}`);
  return { value: id, label: name, about, name, classroomId: room.id, classroomName: room.name };
}

/** A child's name and room from the saved directory, while their `profile` has not been read. */
export function useListedChild(id, profile) {
  const { data } = useRead(ROUTES.directory, { enabled: profile.error?.status === 0 });
  if (profile.data || isGone(profile.error)) return undefined;
  const isTheChild = (child) => child.id === id;
  const room = data?.classrooms.find(({ children }) => children.some(isTheChild));
  return room && { ...room.children.find(isTheChild), classroomName: room.name };
}

/** Every room and every child, by name, as a picker's options. */
export function useDirectory() {
  const read = useRead(ROUTES.directory);
  const rooms = read.data?.classrooms ?? [];
  return {
    read,
    rooms: rooms.map(({ id, name }) => ({ value: id, label: name, name })).sort(byName),
    children: rooms
      .flatMap((room) => room.children.map((child) => childOption(child, room)))
      .sort(byName),
  };
}
