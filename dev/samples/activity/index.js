import { compareText } from '@transom/domain/text';
import { HILLCREST } from '../schools/hillcrest.js';
import { RIVERBEND } from '../schools/riverbend.js';
import { backdated } from './backdated.js';
import { castOf } from './cast.js';
import { CEDAR } from './stories/cedar.js';
import { HILLCREST_ROOMS } from './stories/hillcrest.js';
import { JUNIPER } from './stories/juniper.js';
import { MAPLE } from './stories/maple.js';
import { QUIETER_ROOMS } from './stories/quieterRooms.js';
import { SYCAMORE } from './stories/sycamore.js';

const STORIES = [
  [RIVERBEND, [...MAPLE, ...CEDAR, ...JUNIPER, ...SYCAMORE, ...QUIETER_ROOMS]],
  [HILLCREST, HILLCREST_ROOMS],
];
const LEFT_UNREAD = 5;

async function catchUpOnFeed(reader) {
  const { items } = await reader.get('/notifications?limit=200');
  await reader.post('/notifications/read', { ids: items.slice(LEFT_UNREAD).map(({ id }) => id) });
}

/** Plays out what staff wrote in the sample schools, oldest first, through the server's routes. */
export async function loadSampleActivity(app) {
  for (const [school, events] of STORIES) {
    const cast = await castOf(app, school);
    const timed = events.map((event) => ({ ...event, at: cast.instantAt(event.when) }));
    for (const { room, act, at } of timed.sort((a, b) => compareText(a.at, b.at))) {
      await backdated(app.db, school.id, at, () => act({ ...cast, ...cast.rooms[room], at }));
    }
    for (const reader of Object.values(cast.staff)) await catchUpOnFeed(reader);
    await cast.signOut();
  }
}
