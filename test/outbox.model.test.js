import fc from 'fast-check';
import { createLedger } from './model/ledger';
import { createStaff } from './model/staff';
import { createSteppedPhone, DISK_FULL, SCHOOLS, settle } from './model/steppedPhone';

const SEED = Number(process.env.SEED ?? 2026);
const SCHEDULES = 600;
const USERS = ['dana', 'marcus'];

const weighted = (weights) =>
  fc.oneof(
    ...Object.entries(weights).map(([name, weight]) => ({ weight, arbitrary: fc.constant(name) })),
  );

/** One thing happens, and then the disk and the network take a few steps, each with its own luck. */
const turn = fc.record({
  event: weighted({
    flush: 3,
    writeNote: 3,
    observe: 1,
    respond: 2,
    edit: 8,
    remove: 2,
    resend: 2,
    discard: 1,
    restart: 3,
    expireToken: 1,
    signOut: 1,
    signIn: 3,
    switchSchool: 1,
  }),
  pick: fc.nat(11),
  steps: fc.array(
    weighted({
      ok: 5,
      slowDisk: 1,
      diskFull: 1,
      lostRequest: 1,
      lostReply: 3,
      down: 1,
      refused: 3,
    }),
    { maxLength: 6 },
  ),
});

async function play(schedule) {
  const ledger = createLedger();
  const phone = createSteppedPhone(ledger);
  const session = () => phone.services.session;
  const flush = () => phone.services.outbox.flush();

  const events = {
    ...createStaff(phone, ledger),
    flush,
    restart: () => phone.launch().then(flush),
    expireToken: () => ledger.tokens.delete(session().current()?.token),
    signOut: () => session().current() && session().signOut(),
    switchSchool: (pick) => session().current() && session().switchTo(SCHOOLS[pick % 2]),
    verify: (uid) => session().verifyCode(uid, '123456'),
  };

  /** Starts an event without waiting for its end. One that meets a full disk may fail. */
  async function happen(event, given) {
    Promise.resolve(events[event](given)).catch((error) => {
      if (error !== DISK_FULL) ledger.breaches.push(`${event} threw ${error}`);
    });
    await settle();
  }
  async function finish(event, given) {
    await happen(event, given);
    while (phone.isBusy()) await phone.step('ok');
  }
  async function signIn(uid, school) {
    await happen('verify', uid);
    await happen('switchSchool', SCHOOLS.indexOf(school));
    await happen('flush');
  }

  await phone.launch();
  await signIn(USERS[0], SCHOOLS[0]);
  await finish('flush');
  for (const { event, pick, steps } of schedule) {
    // Mostly the same user in the same school, so that changes to one record pile up.
    if (event === 'signIn') await signIn(USERS[Number(pick > 8)], SCHOOLS[0]);
    else await happen(event, pick);
    for (const luck of steps) await phone.step(luck);
  }

  // The faults end. Everyone comes back, and sends again whatever was refused.
  await finish('restart');
  for (const place of USERS.flatMap((uid) => SCHOOLS.map((school) => [uid, school]))) {
    await signIn(...place);
    await finish('flush');
    for (let pick = 0; pick < 4 * phone.services.outbox.all().length + 4; pick++) {
      await finish('resend', pick);
    }
  }
  await finish('restart');
  return { ledger, left: phone.services.outbox.all() };
}

// A stopped clock makes every run alike, and order can't rest on it.
beforeAll(() => void jest.spyOn(Date, 'now').mockReturnValue(Date.now()));

test('whatever happens, each write is stored once, in order, as its author and in its school', () =>
  fc.assert(
    fc.asyncProperty(fc.array(turn, { maxLength: 40, size: 'max' }), async (schedule) => {
      const { ledger, left } = await play(schedule);
      expect(ledger.breaches).toEqual([]);

      // A response whose observation was discarded can't be sent, so the phone must still hold it.
      for (const { id, parent, held, possible } of ledger.records) {
        const kept = left.find(({ recordId }) => recordId === id);
        if (kept) expect(parent).toMatchObject({ discarded: true });
        expect(possible).toContain(kept ? Number(kept.body.text) : held);
      }
    }),
    { seed: SEED, numRuns: SCHEDULES },
  ));
