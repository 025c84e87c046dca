import {type ClassValue, clsx} from 'clsx';
import {twMerge} from 'tailwind-merge';

/** Joins class names. Of two that conflict, the later one applies. */
export function mergeClasses(...values: ClassValue[]): string {
  return twMerge(clsx(values));
}
