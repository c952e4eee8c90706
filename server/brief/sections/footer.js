import { UNPRINTABLE } from '../page/fonts.js';
import { TYPE } from '../page/look.js';
import { text } from '../page/text.js';

/** Measured after the body, which is when the sheet knows of any word it could not print. */
export const footer =
  ({ names, growth }) =>
  (sheet, width) => {
    const notes = [
      names ? 'This page names children. Keep it confidential.' : 'Children’s names are left out.',
      growth &&
        'Growth compares the mean brain score of children assessed in this room in both periods.',
      sheet.hasUnprintable &&
        `${UNPRINTABLE} stands for a word in a script that this page can’t print; Transom shows it in full.`,
    ];
    const style = { ...TYPE.small, align: 'center', lines: 2 };
    return text(notes.filter(Boolean).join(' '), style)(sheet, width);
  };
