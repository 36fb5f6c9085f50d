export { CalendarScreen as default } from '@/components/features/calendar/CalendarScreen';
