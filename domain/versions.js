const numbersOf = (version) => version.split('.').map((part) => parseInt(part, 10) || 0);

/** Compares by number, so 1.9 is older than 1.10. */
export function isOlderVersion(version, than) {
  const [ours, theirs] = [version, than].map(numbersOf);
  const gaps = theirs.map((number, index) => number - (ours[index] ?? 0));
  return gaps.find((gap) => gap !== 0) > 0;
}
