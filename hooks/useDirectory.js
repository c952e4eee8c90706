import { compareText, dotted } from '@transom/domain/text';
import { ROUTES } from '@/config/routes';
import { useRead } from './useRead';

const byName = (a, b) => compareText(a.name, b.name);

function childOption({ id, displayName: name, studentNumber }, room) {
  const hasNamesake = room.children.some((other) => other.id !== id && other.displayName === name);
  const about = dotted(room.name, hasNamesake && `student number ${studentNumber}`);
  return { value: id, label: name, about, name, classroomId: room.id, classroomName: room.name };
}

/** Every room and every child, by name, as a picker's options. */
export function useDirectory(options) {
  const read = useRead(ROUTES.directory, options);
  const rooms = read.data?.classrooms ?? [];
  return {
    read,
    rooms: rooms.map(({ id, name }) => ({ value: id, label: name, name })).sort(byName),
    children: rooms
      .flatMap((room) => room.children.map((child) => childOption(child, room)))
      .sort(byName),
  };
}
