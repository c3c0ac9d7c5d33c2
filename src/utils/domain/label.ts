import type { Cents } from './model.ts';

/** A recognised line and its box, in any unit. */
export interface TextLine {
  text: string;
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface LabelFields {
  recipientName?: string;
  recipientPhone?: string;
  address?: string;
  city?: string;
  codAmount?: Cents;
  senderName?: string;
}

export const parseLabel: (lines: readonly TextLine[]) => LabelFields = () => ({});
