/** The native module beneath ML Kit's text recognition, whose own JavaScript runs for real. */
import { fileURLToPath } from 'node:url';
import type { TextLine } from '@react-native-ml-kit/text-recognition';

/** The blocks of lines printed on each picture, by its path. */
export const printed = new Map<string, Pick<TextLine, 'text' | 'frame' | 'cornerPoints'>[][]>();

export const nativeModule = {
  async recognize(url: string, script: string) {
    if (script !== 'Latin') throw new Error('Unsupported script');
    // Both platforms want a file address, and decode it.
    const blocks = printed.get(fileURLToPath(url));
    if (!blocks) throw new Error('The image could not be read');
    return { blocks: blocks.map((lines) => ({ lines })) };
  },
};
