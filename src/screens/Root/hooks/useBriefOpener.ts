import { router, usePathname } from 'expo-router';
import { useEffect, useState } from 'react';

import { shouldOpenBrief } from '@/lib/agenda';
import { usePlanner } from '@/lib/planner';
import { useServices } from '@/lib/services';

const BRIEF_ROUTE = '/brief';

/** The Brief waits behind these: a form, a sheet, a sign-in, or the item of a tapped reminder. */
const DEFERRING_ROUTES = ['/item', '/draft', '/quick-add', '/plan', '/welcome'];

/** Opens the Brief on the day's first launch or return to the foreground. */
export function useBriefOpener(): void {
  const planner = usePlanner();
  const { clock, foreground } = useServices();
  const pathname = usePathname();
  const [isPending, setIsPending] = useState(false);

  if (isPending && pathname === BRIEF_ROUTE) setIsPending(false);

  useEffect(() => {
    function checkBrief(): void {
      Promise.all([planner.settings.get(), planner.accounts.list()]).then(
        ([settings, accounts]) =>
          setIsPending(shouldOpenBrief(settings, accounts, clock.getNow(), clock.getTimezone())),
        // The screens report a database that cannot be read.
        () => setIsPending(false),
      );
    }

    checkBrief();
    return foreground.subscribe((isForeground) => {
      if (isForeground) checkBrief();
    });
  }, [clock, foreground, planner]);

  const shouldNavigate = isPending && !DEFERRING_ROUTES.some((route) => pathname.startsWith(route));
  useEffect(() => {
    if (shouldNavigate) router.navigate(BRIEF_ROUTE);
  }, [shouldNavigate]);
}
