import { PROGRAM_MODELS } from '@transom/domain/classrooms';
import { sortRooms, summarizeRooms } from '@transom/domain/dashboard';
import { filterBySearch } from '@transom/domain/text';
import { useEffect, useState } from 'react';
import { ROUTES } from '@/config/routes';
import { useServices } from '@/contexts/ServicesContext';
import { fetchAhead } from '@/services/fetchAhead';
import { useRead } from './useRead';

// Long enough for the dashboard to be drawn and read first.
const QUIET_MS = 800;
// Start-up asks for the dashboard a moment before this screen does.
const JUST_READ_MS = 1000;

/** `onQuiet` runs once the dashboard is up, for work that can wait. */
export function useDashboard(onQuiet) {
  const services = useServices();
  const read = useRead(ROUTES.dashboard, { staleTime: JUST_READ_MS });
  const [program, setProgram] = useState(null);
  const [order, setOrder] = useState('attention');
  const [search, setSearch] = useState('');
  const everyRoom = read.data?.classrooms;

  useEffect(() => {
    if (!everyRoom) return undefined;
    const timer = setTimeout(() => {
      fetchAhead(services, everyRoom);
      onQuiet();
    }, QUIET_MS);
    return () => clearTimeout(timer);
  }, [services, everyRoom, read.readAt, onQuiet]);

  const roomsOf = (model) =>
    (everyRoom ?? []).filter((room) => !model || room.programModel === model);
  const chosen = roomsOf(program);
  const found = filterBySearch(chosen, search, (room) => `${room.name} ${room.teacherName ?? ''}`);
  return {
    read,
    program,
    setProgram,
    order,
    setOrder,
    search,
    setSearch,
    chosen,
    rooms: sortRooms(found, order),
    summary: summarizeRooms(chosen),
    programs: (program ? [program] : PROGRAM_MODELS)
      .map((model) => ({
        model,
        ...summarizeRooms(roomsOf(model)),
      }))
      .filter(({ roomCount }) => roomCount > 0),
  };
}
