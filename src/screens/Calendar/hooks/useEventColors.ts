import type { TextColor } from '@/components/Text';
import type { CalendarEvent } from '@/lib/model';
import { useAccountProfile } from '@/lib/planner';
import { useTheme } from '@/lib/theme';

type EventColors = { background: string; stripe: string; text: TextColor };

/** Grey for a signed-out account, green for a time block, and otherwise the account's color. */
export function useEventColors(event: CalendarEvent): EventColors {
  const { colors, getAccent } = useTheme();
  const account = useAccountProfile(event.accountId);

  if (account?.status !== 'active') {
    return { background: colors.fill, stripe: colors.outline, text: 'muted' };
  }
  if (event.linkedTaskId !== null) {
    return { background: colors['primary-tint'], stripe: colors.primary, text: 'foreground' };
  }
  const { tint, solid } = getAccent(account.color);
  return { background: tint, stripe: solid, text: 'foreground' };
}
