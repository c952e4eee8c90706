import { ROUTES } from '@/config/routes';
import { createServices } from '@/services/createServices';
import { never, storageOn } from '../support/storage';

export const SCHOOLS = ['north', 'south'];

const NO_ANSWER = new TypeError('Network request failed');
export const DISK_FULL = new Error('The disk is full.');

export const settle = () => new Promise((resolve) => setImmediate(resolve));

const responseOf = ({ status, answer }) => ({ ok: status < 400, status, json: async () => answer });

const profileOf = (uid) => ({
  uid,
  name: uid,
  role: 'principal',
  environmentIds: SCHOOLS,
  environments: SCHOOLS.map((id) => ({ id, schoolName: id, timeZone: 'UTC' })),
});

/** The real services, on a disk and a network that move only when told to. */
export function createSteppedPhone(ledger) {
  const rows = new Map();
  let running;
  let signIns = 0;

  globalThis.fetch = async (path, { method, headers, body }) => {
    const token = headers.Authorization?.replace('Bearer ', '');
    if (path === ROUTES.signOut) return responseOf({ status: 200, answer: {} });
    if (path === ROUTES.me)
      return responseOf({ status: 200, answer: phone.services.session.current().profile });
    if (method === 'GET') throw NO_ANSWER;
    const sent = body instanceof FormData ? { upload: body.get('id') } : { body: JSON.parse(body) };
    if (path === ROUTES.verifyCode) {
      const answer = { token: `token${++signIns}`, profile: profileOf(sent.body.email) };
      ledger.tokens.set(answer.token, answer.profile.uid);
      return responseOf({ status: 200, answer });
    }
    const request = { ...sent, method, token, school: headers['X-Environment'] };
    return new Promise((resolve, reject) => running.wire.push({ request, resolve, reject }));
  };

  const phone = {
    /** Starts the app. If it was running, whatever it had under way is dropped. */
    async launch() {
      running?.wire.forEach(({ reject }) => reject(NO_ANSWER));
      const launch = (running = { disk: [], wire: [] });
      const storage = storageOn(rows, (change, needs) =>
        launch === running
          ? new Promise((resolve, reject) =>
              launch.disk.push({ change, ...needs, resolve, reject }),
            )
          : never(),
      );
      phone.services = createServices({ apiUrl: '', storage });
      await phone.services.start();
    },

    isBusy: () => running.disk.length + running.wire.length > 0,

    /** Finishes the oldest storage write, or with none waiting the oldest request, as `luck` has it. */
    async step(luck) {
      const { disk, wire } = running;
      if (disk.length && !(luck === 'slowDisk' && wire.length)) {
        const { change, needsRoom, resolve, reject } = disk.shift();
        if (needsRoom && luck === 'diskFull') reject(DISK_FULL);
        else resolve(change());
      } else if (wire.length) {
        const { request, resolve, reject } = wire.shift();
        const reply = luck !== 'lostRequest' && ledger.answer(request, luck);
        if (reply && luck !== 'lostReply') resolve(responseOf(reply));
        else reject(NO_ANSWER);
      }
      await settle();
    },
  };
  return phone;
}
