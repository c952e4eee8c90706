/**
 * Where one child is through one school year, kept as the days on which that changes. A late file
 * adds its day among the others, so the order in which dated files arrive does not matter.
 */
export class RoomHistory {
  // Each day maps to the room entered on it, or to null for leaving the school.
  #steps = new Map();
  // A day holds one room, so those that lost their day to another are remembered here.
  #replacedRooms;

  /** `stays` are the child's enrollments of this year, in date order. */
  constructor(stays, withdrawnOn) {
    if (withdrawnOn) this.#steps.set(withdrawnOn, null);
    this.#replacedRooms = new Set(stays.at(-1)?.replacedRooms);
    for (const { classroomId, startsOn, endsOn, restatedOn } of stays) {
      for (const day of [startsOn, ...restatedOn]) this.enter(classroomId, day);
      if (endsOn) this.#steps.set(endsOn, null);
    }
  }

  get #days() {
    return [...this.#steps.keys()].sort();
  }

  get isEmpty() {
    return this.#steps.size === 0;
  }

  /** The day of leaving, if the child left before entering any room. No stay ends on it. */
  get withdrawnOn() {
    return this.goneSince(this.#days[0]);
  }

  #lastStepBy(day) {
    return this.#days.findLast((step) => step <= day);
  }

  roomOn(day) {
    return this.#steps.get(this.#lastStepBy(day)) ?? null;
  }

  /** The day on which the child left the school, unless they are back by `day`. */
  goneSince(day) {
    const step = this.#lastStepBy(day);
    return this.#steps.get(step) === null ? step : null;
  }

  hasBeenIn(classroomId, byDay) {
    if (this.#replacedRooms.has(classroomId)) return true;
    return [...this.#steps].some(([day, room]) => room === classroomId && day <= byDay);
  }

  enter(classroomId, day) {
    const replaced = this.#steps.get(day);
    if (replaced && replaced !== classroomId) this.#replacedRooms.add(replaced);
    this.#steps.set(day, classroomId);
  }

  /** Leaving again without having come back corrects the day of leaving. */
  leave(day) {
    this.#forgetIfLeaving(this.#lastStepBy(day));
    this.#steps.set(day, null);
  }

  /** Leaves, and calls off any move planned for later. */
  withdraw(day) {
    for (const step of this.#days) if (step > day) this.#steps.delete(step);
    this.#steps.set(day, null);
  }

  undoLeaving() {
    this.#forgetIfLeaving(this.#days.at(-1));
  }

  #forgetIfLeaving(day) {
    if (this.#steps.get(day) === null) this.#steps.delete(day);
  }

  /** The history as enrollments, which cannot overlap. */
  get stays() {
    const stays = [];
    let open = null;
    for (const day of this.#days) {
      const classroomId = this.#steps.get(day);
      if (open?.classroomId === classroomId) {
        open.restatedOn.push(day);
        continue;
      }
      if (open) open.endsOn = day;
      open = classroomId && { classroomId, startsOn: day, endsOn: null, restatedOn: [] };
      if (open) stays.push(open);
    }
    return stays.map((stay) => ({
      ...stay,
      replacedRooms: stay === stays.at(-1) ? [...this.#replacedRooms] : [],
    }));
  }
}
