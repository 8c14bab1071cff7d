import { router, usePathname } from 'expo-router';
import { useEffect, useRef } from 'react';

import { useOpenDraft } from '@/lib/planner';
import { showToast } from '@/lib/toast';

/** Offers, once at launch, the draft that was open when the app was killed. */
export function useOpenDraftOffer(): void {
  const { data: draft } = useOpenDraft();
  const pathname = usePathname();
  const hasCheckedRef = useRef(false);

  useEffect(() => {
    if (draft === undefined || hasCheckedRef.current) return;
    hasCheckedRef.current = true;
    if (draft === null || pathname === '/draft') return;
    showToast({
      message: 'You have an unsaved draft',
      action: { label: 'Review', onPress: () => router.navigate('/draft') },
    });
  }, [draft, pathname]);
}
