import { compareText, filterBySearch } from '../text.js';
import { testCases } from './support/checks.js';

const NAMES = ['José Pérez', 'Liam O’Connell', 'Nguyễn Thị Hương', 'Łukasz Wójcik'];

testCases(
  'search ignores case, accents, word order and the kind of apostrophe',
  (search) => filterBySearch(NAMES, search, String),
  [
    [' PEREZ  jose', ['José Pérez']],
    ["o'con", ['Liam O’Connell']],
    ['huong', ['Nguyễn Thị Hương']],
    ['lukasz', ['Łukasz Wójcik']],
    ['.*', []],
    [' ', NAMES],
  ],
);

testCases(
  'names sort as people read them, whatever order they came in',
  (names) => names.split(', ').sort(compareText).join(', '),
  [
    ['Zoe, Émile, adam', 'adam, Émile, Zoe'],
    ['Room 10, Room 9', 'Room 9, Room 10'],
    ['Room 1, Room 01', 'Room 01, Room 1'],
    ['Room 01, Room 1', 'Room 01, Room 1'],
  ],
);
