import { fold } from './text.js';

export const STARTER_SOURCE = 'Starter library';
export const SCHOOL_SOURCE = 'Your school';

const plainName = (name) =>
  fold(name)
    .replace(/&/g, 'and')
    .replace(/[\s!-/:-@[-`{-~–—]/g, '');

/** Gives every synonym of a topic the same key. `synonyms` maps a topic to its other names. */
export function topicKeys(synonyms) {
  const keys = new Map();
  for (const [topic, others] of Object.entries(synonyms)) {
    for (const other of others) keys.set(plainName(other), plainName(topic));
  }
  return (name) => (name ? (keys.get(plainName(name)) ?? plainName(name)) : null);
}

/** Entries by topic key, each marked with its source. General entries have the key null. */
export function shelve(entries, keyOf, source) {
  const shelf = new Map();
  for (const entry of entries) {
    const key = keyOf(entry.topic);
    shelf.set(key, [...(shelf.get(key) ?? []), { ...entry, source }]);
  }
  return shelf;
}

/**
 * Makes `find(topic, fits)`. The first of `shelves` with a fitting entry on the topic answers, so a
 * school's own take the starter's place. General entries stand in for a topic that none knows.
 */
export const finderOn = (shelves, keyOf) => (topic, fits) => {
  for (const key of [keyOf(topic), null]) {
    for (const shelf of shelves) {
      const entries = shelf.get(key)?.filter(fits);
      if (entries?.length) return entries;
    }
  }
  return [];
};
