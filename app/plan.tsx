export { PlanDayScreen as default } from '@/screens/PlanDay';
