import type {ThemeColors} from '@/constants/theme';
import {createRequiredContext} from '@/utils/createRequiredContext';

/** For props that take no class name, such as those of SVG and map shapes. */
export const [ColorsProvider, useColors] =
  createRequiredContext<ThemeColors>('Colors');
