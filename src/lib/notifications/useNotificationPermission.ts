import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { type NotificationPermission, useServices } from '@/lib/services';

const QUERY_KEY = ['notificationPermission'];

type PermissionState = {
  /** Undefined until the system has answered. */
  permission: NotificationPermission | undefined;
  /** Shows the system's prompt and updates `permission` with the answer. */
  requestPermission: () => void;
};

export function useNotificationPermission(): PermissionState {
  const { notifications, foreground } = useServices();
  const queryClient = useQueryClient();

  const { data: permission, refetch } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => notifications.getPermission(),
  });
  const { mutate: requestPermission } = useMutation({
    mutationFn: () => notifications.requestPermission(),
    onSuccess: (answer) => queryClient.setQueryData(QUERY_KEY, answer),
    gcTime: 0,
  });

  // The user can change the permission in the system's settings.
  useEffect(
    () =>
      foreground.subscribe((isForeground) => {
        if (isForeground) void refetch();
      }),
    [foreground, refetch],
  );

  return { permission, requestPermission };
}
