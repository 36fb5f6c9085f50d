/// <reference types="nativewind/types" />

// The package's own declaration file for this module is empty.
declare module 'nativewind/preset' {
  import type { Config } from 'tailwindcss';

  const preset: Partial<Config>;
  export default preset;
}
