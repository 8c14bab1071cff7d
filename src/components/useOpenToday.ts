import { router } from 'expo-router';

import { useToday } from '@/lib/clock';
import { useSelectedDate } from '@/lib/selection';

/** Returns a function that goes to the Dashboard and selects today. */
export function useOpenToday(): () => void {
  const today = useToday();
  const [, selectDate] = useSelectedDate();
  return () => {
    selectDate(today);
    router.dismissTo('/');
  };
}
