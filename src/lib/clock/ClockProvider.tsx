import { createContext, type ReactElement, type ReactNode, use, useEffect, useState } from 'react';
import { createStore, type StoreApi, useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { MINUTE_MS, toPlainDate } from '@/lib/date';
import type { Instant, PlainDate } from '@/lib/model';
import { type Locale, type Services, useServices } from '@/lib/services';

type ClockState = { now: Instant; today: PlainDate; timezone: string; locale: Locale };

const ClockContext = createContext<StoreApi<ClockState> | null>(null);

function readClockState({ clock, getLocale }: Services): ClockState {
  const now = Math.floor(clock.getNow() / MINUTE_MS) * MINUTE_MS;
  const timezone = clock.getTimezone();
  const today = toPlainDate(now, timezone);
  return { now, today, timezone, locale: getLocale() };
}

/** Reads the clock, zone and locale at the start of each minute and on return to the foreground. */
export function ClockProvider({ children }: { children: ReactNode }): ReactElement {
  const services = useServices();
  const [store] = useState(() => createStore(() => readClockState(services)));

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;

    function updateClockState(): void {
      clearTimeout(timer);
      store.setState(readClockState(services));
      const elapsedInMinute = services.clock.getNow() % MINUTE_MS;
      timer = setTimeout(updateClockState, MINUTE_MS - elapsedInMinute);
    }

    updateClockState();
    const unsubscribe = services.foreground.subscribe((isForeground) => {
      if (isForeground) updateClockState();
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [services, store]);

  return <ClockContext value={store}>{children}</ClockContext>;
}

function useClockState<Value>(selectValue: (state: ClockState) => Value): Value {
  const store = use(ClockContext);
  if (!store) throw new Error('A clock hook was called outside ClockProvider');
  return useStore(store, selectValue);
}

/** The start of the current minute. The calling component renders again every minute. */
export function useNow(): Instant {
  return useClockState((state) => state.now);
}

export function useToday(): PlainDate {
  return useClockState((state) => state.today);
}

export function useTimezone(): string {
  return useClockState((state) => state.timezone);
}

export function useLocale(): Locale {
  return useClockState(useShallow((state) => state.locale));
}
