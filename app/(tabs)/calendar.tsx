export { CalendarScreen as default } from '@/screens/Calendar';
