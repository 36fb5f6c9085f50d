export { MainLayout as default } from '@/components/layout/MainLayout';

// A deep link opens above the tabs, so that Back has a destination.
export const unstable_settings = { anchor: '(tabs)' };
