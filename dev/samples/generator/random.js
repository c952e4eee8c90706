import { createHash } from 'node:crypto';
import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { mersenne } from 'pure-rand/generator/mersenne';

/** Each `topic` has its own stream, so editing one room leaves the others' scores as they were. */
export function randomFor(seed, topic) {
  const generator = mersenne(
    createHash('sha256').update(`${seed}/${topic}`).digest().readInt32BE(),
  );
  const between = (lowest, highest) => uniformInt(generator, lowest, highest);

  function shuffled(items) {
    const remaining = [...items];
    return items.map(() => remaining.splice(between(0, remaining.length - 1), 1)[0]);
  }

  /** Returns a function that deals every item once before any comes again. */
  function dealer(items) {
    let deck = [];
    return () => {
      if (deck.length === 0) deck = shuffled(items);
      return deck.pop();
    };
  }

  return {
    between,
    shuffled,
    dealer,
    plusOrMinus: (most) => between(-most, most),
    percentChance: (percent) => between(1, 100) <= percent,
    pick: (items) => items[between(0, items.length - 1)],
  };
}
