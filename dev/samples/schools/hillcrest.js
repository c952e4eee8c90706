import { SAMPLE_LOGINS } from '../logins.js';
import { readRooms } from './tables.js';

const [principal] = SAMPLE_LOGINS;

const rooms = `
  name  | grades | program | teacher       | stages | fidelity | size
  Robin | Pre-K  | NM      | Paula Jimenez | 1 2    | Moderate | 12
  Heron | K      | RSG     | Owen Takeda   | 3      | High     | 11
  Wren  | Pre-K  | ECSE    | Beth Okonkwo  | 1      |          | 6
`;

const stories = `
  name  | means    | weakest      | gap | percentIn | story
  Robin | 54 57 60 | Self-control | 13  | 100       | Modest growth
  Heron | 58 65 71 | Early math   | 13  | 90        | Strong growth
  Wren  | 43 46 -- | Language     | 13  | 0         | Few children, open round not started
`;

export const HILLCREST = {
  id: 'sample-hillcrest',
  name: 'Hillcrest',
  schoolName: 'Hillcrest Children’s Center',
  timeZone: 'America/Los_Angeles',
  seed: 2,
  staff: [principal],
  rooms: readRooms({ rooms, stories }),
};
