export { DiagnosticsScreen as default } from '@/components/features/settings/DiagnosticsScreen';
