import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import { memo } from 'react';
import { inks, type Color } from './theme';

export type IconName = MaterialDesignIconsIconName;

interface Props {
  name: IconName;
  color?: Color;
  size?: number;
}

/** Always decoration: a word or a label beside it carries the meaning. */
export const Icon = memo(function Icon({ name, color = 'ink', size = 24 }: Props) {
  return <MaterialDesignIcons aria-hidden name={name} size={size} style={inks[color]} />;
});
