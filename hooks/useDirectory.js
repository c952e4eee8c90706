import { byChildName } from '@transom/domain/scores';
import { compareText } from '@transom/domain/text';
import { ROUTES } from '@/config/routes';
import { useRead } from './useRead';

/** Every room and every child, by name, for the pickers. */
export function useDirectory() {
  const read = useRead(ROUTES.directory);
  const rooms = [...(read.data?.classrooms ?? [])].sort((a, b) => compareText(a.name, b.name));
  const children = rooms
    .flatMap((room) =>
      room.children.map((child) => ({ ...child, classroomId: room.id, classroomName: room.name })),
    )
    .sort(byChildName);
  return { read, rooms, children };
}
