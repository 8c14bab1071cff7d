import { router, usePathname } from 'expo-router';
import { useEffect, useRef } from 'react';

import { useOpenDraft } from '@/lib/planner';
import { dismissToast, showToast, type Toast, useToastStore } from '@/lib/toast';

const OFFER: Toast = {
  message: 'You have an unsaved draft',
  action: { label: 'Review', onPress: () => router.navigate('/draft') },
};

/** These screens show the open draft themselves. */
const DRAFT_ROUTES = ['/draft', '/quick-add'];

/** Offers, once at launch, the draft that was open when the app was killed. */
export function useOpenDraftOffer(): void {
  const { data: draft } = useOpenDraft();
  const isOnDraftRoute = DRAFT_ROUTES.includes(usePathname());
  const hasCheckedRef = useRef(false);

  useEffect(() => {
    if (draft === undefined || hasCheckedRef.current) return;
    hasCheckedRef.current = true;
    if (draft !== null && !isOnDraftRoute) showToast(OFFER);
  }, [draft, isOnDraftRoute]);

  useEffect(() => {
    if (isOnDraftRoute && useToastStore.getState().toast === OFFER) dismissToast();
  }, [isOnDraftRoute]);
}
