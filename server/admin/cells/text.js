import { LIMITS } from '@transom/domain/limits';
import { fold } from '@transom/domain/text';
import { z } from 'zod';
import { quoted, Unreadable } from '../refusal.js';

const NAME_SUFFIX = /^(jr|sr|ii|iii|iv|ph\.?d|ed\.d|m\.(ed|a|s)|bcba)\.?$/i;

export const oneLine = (text) => text.normalize().replace(/\s+/g, ' ').trim();

/** A heading or keyword with only its letters and digits. */
export const keyOf = (text) => fold(text.replaceAll('#', 'number')).replace(/[^\p{L}\p{N}]/gu, '');

/** The same for names that differ only by case, accents or how their words are kept apart. */
export const spellingKey = (text) => fold(text).replace(/[\s_\p{Pd}\p{Cf}]/gu, '');

/** `spell` gives every spelling of a name as the first one it met. */
export function speller(known) {
  const spellings = new Map();
  function spell(name) {
    const key = spellingKey(name);
    if (!spellings.has(key)) spellings.set(key, name);
    return spellings.get(key);
  }
  known.forEach(spell);
  const { size } = spellings;
  // Where none was known, every name is new and none stands out.
  const newcomers = () => (size > 0 ? [...spellings.values()].slice(size) : []);
  return { spell, newcomers };
}

const atMost = (most, text) =>
  text.length > most ? new Unreadable(`${quoted(text)} is longer than ${most} characters.`) : text;

export const phrase = (text) =>
  /^\p{P}+$/u.test(text)
    ? new Unreadable(`${quoted(text)} says nothing. For no value, leave the cell blank.`)
    : atMost(LIMITS.phrase, oneLine(text));

export const paragraph = (text) => atMost(LIMITS.paragraph, text);

/** Items split at a vertical bar. */
export function list(text) {
  const items = text.split('|').map(oneLine).filter(Boolean).map(paragraph);
  if (items.length === 0) return new Unreadable(`${quoted(text)} lists nothing.`);
  return items.find((item) => item instanceof Unreadable) ?? items;
}

export const writeList = (items) => items.join('|');

/** "Okafor, Amara" becomes "Amara Okafor", while "Sam Ortiz, Jr." stays. */
export function personName(text) {
  const parts = text.split(',').map(oneLine).filter(Boolean);
  const suffixes = parts.filter((part) => NAME_SUFFIX.test(part));
  const names = parts.filter((part) => !NAME_SUFFIX.test(part));
  return phrase(names.length === 2 ? [names[1], names[0], ...suffixes].join(' ') : text);
}

/** A name's words, without case or accents. */
export const nameWords = (name) => fold(name).match(/[\p{L}\p{N}]+/gu) ?? [];

/** By the rule that sign-in uses, so that everyone imported can sign in. */
export const email = (text) =>
  text.length <= LIMITS.phrase && z.regexes.email.test(text)
    ? text.toLowerCase()
    : new Unreadable(`${quoted(text)} is not an e-mail address.`);
