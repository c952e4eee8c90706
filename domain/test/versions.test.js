import { isOlderVersion } from '../versions.js';
import { testCases } from './support/checks.js';

testCases('versions compare by number', isOlderVersion, [
  ['1.9.0', '1.10.0', true],
  ['1.10.0', '1.9.0', false],
  ['2.0.0', '1.99.99', false],
  ['1.2', '1.2.0', false],
  ['1.2', '1.2.1', true],
]);
