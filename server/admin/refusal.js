import { counted } from '@transom/domain/text';

const PROBLEMS_IN_FULL = 50;
const LONGEST_QUOTE = 60;

/** Something the back office declines to do, with a message fit to print. */
export class AdminRefusal extends Error {
  constructor(message, problems = []) {
    super(message);
    this.problems = problems;
  }
}

/** What a cell's reader returns in place of a value it can't read. */
export class Unreadable {
  constructor(cause) {
    this.cause = cause;
  }
}

/** Text from a file, made safe and short enough for a terminal. */
export function shortened(text) {
  const shown = text.length > LONGEST_QUOTE ? `${text.slice(0, LONGEST_QUOTE)}…` : text;
  return shown.replace(/\p{Cc}/gu, ' ');
}

export const quoted = (text) => `"${shortened(text)}"`;

function describeProblem({ row, column, cause }) {
  return `  Row ${row}${column ? `, column ${quoted(column)}` : ''}: ${cause}`;
}

/** Gathers a file's problems, so that one run reports them all. */
export class Problems {
  #earliest = [];
  #countByColumn = new Map();
  #count = 0;

  add({ row, column = null, cause }) {
    this.#count += 1;
    this.#countByColumn.set(column, (this.#countByColumn.get(column) ?? 0) + 1);
    const position = this.#earliest.findLastIndex((problem) => problem.row <= row) + 1;
    this.#earliest.splice(position, 0, { row, column, cause });
    this.#earliest.splice(PROBLEMS_IN_FULL);
  }

  refuseIfAny() {
    if (this.#count === 0) return;
    const lines = [
      `Nothing was imported. The file has ${counted(this.#count, 'problem')}:`,
      ...this.#earliest.map(describeProblem),
    ];
    if (this.#count > PROBLEMS_IN_FULL) {
      const tallies = [...this.#countByColumn].map(
        ([column, count]) => `${count} in ${column ? quoted(column) : 'whole rows'}`,
      );
      lines.push(`  …and ${this.#count - PROBLEMS_IN_FULL} more. In all: ${tallies.join(', ')}.`);
    }
    throw new AdminRefusal(lines.join('\n'), this.#earliest);
  }
}
