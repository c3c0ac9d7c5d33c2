import glyphs from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import type { IconName } from '../../src/components/Icon';

/** One of the app's icons, in the colour of the text around it. */
export const Icon = ({ name }: { name: IconName }) => (
  <i aria-hidden className="icon" data-glyph={String.fromCodePoint(glyphs[name])} />
);
