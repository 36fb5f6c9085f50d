import { clsx, type ClassValue } from 'clsx';
import { extendTailwindMerge } from 'tailwind-merge';
import { RADII } from './theme';

const mergeTailwindClasses = extendTailwindMerge({ extend: { theme: { borderRadius: Object.keys(RADII) } } });

/** Joins class names. Of two that set the same property, the later one wins. */
export function mergeClassNames(...classNames: ClassValue[]): string {
  return mergeTailwindClasses(clsx(classNames));
}
