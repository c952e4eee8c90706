import { typeset } from '../page/fonts.js';

/** A name that the fonts lack letters for comes with the child's student ID. */
export const childName = ({ displayName, studentNumber }) =>
  typeset(displayName).complete ? displayName : `${displayName} (ID ${studentNumber})`;
