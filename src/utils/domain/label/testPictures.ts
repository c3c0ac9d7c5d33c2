import { parseLabel, type TextLine } from '../label.ts';
import { moveLine, turnPoint } from './turn.ts';

/** A label drawn as text. Columns come as separate lines, as from ML Kit, unless `pieces` keeps rows whole. */
export const linesOf = (picture: string, pieces = /\S+(?: \S+)*/g): TextLine[] =>
  picture.split('\n').flatMap((row, index) =>
    [...row.matchAll(pieces)].map(({ 0: text, index: column }) => ({
      text: text.replace(/ +/g, ' '),
      x: 10 * column,
      y: 30 * index,
      width: 10 * text.length,
      height: 20,
    })),
  );

/** As an engine gives the lines of a photo that is turned clockwise. */
export const turned = (lines: TextLine[], degrees: number) =>
  lines.map((line) => moveLine(line, (corner) => turnPoint(corner, degrees)));

export const withoutCorners = (lines: TextLine[]): TextLine[] =>
  lines.map((line) => ({ ...line, corners: undefined }));

export const read = (picture: string) => parseLabel(linesOf(picture));

export const readMerged = (picture: string) => parseLabel(linesOf(picture, /\S.*/g));
