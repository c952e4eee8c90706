import { SAMPLE_LOGINS } from '../logins.js';
import { readFeaturedChildren, readRooms } from './tables.js';

const rooms = `
  name     | grades  | program | teacher          | stages | fidelity | size
  Maple    | Pre-K   | NM      | Rosa Alvarez     | 2 3    | Moderate | 20
  Cedar    | Pre-K K | NM      | Tom Beckett      | 1      | None     | 20
  Juniper  | K       | NM      | Keisha Monroe    | 2 3 4  | High     | 22
  Magnolia | 1       | NM      | Joanna Kowalczyk | 3      | Moderate | 23
  Willow   | K       | RSG     | Grace Lindgren   | 2      | Moderate | 22
  Sycamore | 1       | RSG     | Neil Abernathy   | 2      | Low      | 24
  Oak      | 2       | RSG     | Miriam Osei      | 4 5    | High     | 25
  Hazel    | Pre-K   | ECSE    | Inés Carvalho    | 3      | High     | 9
  Aspen    | Pre-K   | ECSE    | Colleen Doyle    | 1      |          | 7
  Laurel   | K       | Startup | Daniel Cho       | 1      |          | 23
  Redwood  | 2       | Startup | Yasmin Darwish   | 1 2    | Moderate | 25
  Birch    | 1       | Startup |                  | 1      |          | 0
`;

const stories = `
  name     | means    | weakest      | gap | percentIn | story
  Maple    | 55 61 66 | Memory       | 23  | 100       | Good growth, but Memory is red
  Cedar    | 57 55 53 | Self-control | 11  | 90        | Falling
  Juniper  | 51 60 68 | Early math   | 13  | 100       | Strong growth
  Magnolia | 62 65 -- | Motor        | 13  | 0         | Modest growth, open round not started
  Willow   | -- 59 62 | Attention    | 13  | 15        | Baseline only, a few results since
  Sycamore | 61 62 62 | Attention    | 15  | 90        | Flat
  Oak      | 77 80 83 | Self-control | 9   | 100       | Every skill at 70 or more
  Hazel    | 41 45 49 | Language     | 15  | 100       | Few children, growing from low
  Aspen    | -- -- -- |              |     | 0         | Children, but no results
  Laurel   | 56 58 -- | Language     | 13  | 0         | Modest growth, open round not started
  Redwood  | 62 64 66 | Early math   | 13  | 85        | Modest growth
  Birch    | -- -- -- |              |     | 0         | No children yet
`;

const strategies = {
  Cedar: ['Greet each child by name at the door', 'Give a two-minute warning before clean-up'],
  Hazel: ['Pair every spoken direction with its picture card'],
};

const featuredChildren = `
  room     | name                                        | scores   | openRound | event   | from
  Maple    | Mateo Ruiz                                  | 24 28 31 |           |         |
  Maple    | Theo Marsh                                  | 36 39 12 | invalid   |         |
  Maple    | José Pérez                                  | 35 39 44 |           |         |
  Maple    | Zoë Lindqvist                               | 41 45 48 |           |         |
  Maple    | Harper Quinn                                | 68 72 60 |           |         |
  Maple    | Isaiah Brooks                               | 55 60 66 | pending   |         |
  Maple    | Ruby Castellanos                            | -- 54 61 |           | joined  |
  Maple    | Finn Sorensen                               | 56 53 59 |           | moved   | Cedar
  Maple    | Caleb Stone                                 | 58 62 -- |           | left    |
  Cedar    | Ben Adeyemi                                 | 47 44 33 |           |         |
  Cedar    | Cora Walsh                                  | 70 69 55 |           |         |
  Cedar    | Liam O’Connell                              | 64 63 52 |           |         |
  Juniper  | Sofia Martinez                              | 54 63 72 |           |         |
  Juniper  | Nia Fontaine                                | -- -- -- |           | arrived |
  Magnolia | Hương Nguyễn                                | -- 67 -- |           | joined  |
  Sycamore | Sofia Martinez                              | 46 48 49 |           |         |
  Sycamore | Maximiliana Guadalupe Villaseñor-Etxeberria | 44 46 45 |           |         |
  Sycamore | Jonah Weiss                                 | 66 71 58 |           |         |
  Sycamore | D’Angelo Pruitt                             | 59 62 64 |           | moved   | Magnolia
  Redwood  | Hugo Laurent                                | 63 66 21 | invalid   |         |
  Redwood  | Gia Romano                                  | 71 73 -- |           | left    |
`;

export const RIVERBEND = {
  id: 'sample-riverbend',
  name: 'Riverbend',
  schoolName: 'Riverbend Early Learning',
  timeZone: 'America/Chicago',
  seed: 1,
  staff: SAMPLE_LOGINS.filter((login) => login.role !== 'teacher'),
  rooms: readRooms({ rooms, stories, strategies }),
  featuredChildren: readFeaturedChildren(featuredChildren),
};
