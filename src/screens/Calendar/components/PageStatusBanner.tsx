import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { Banner } from '@/components/Banner';

import type { PageStatus } from '../hooks/useCalendarContent';

type PageStatusBannerProps = { status: PageStatus; dayCount: number; onRetry: () => void };

/** Says why the days on screen may lack events, so that an empty grid is not taken for free time. */
export function PageStatusBanner({
  status,
  dayCount,
  onRetry,
}: PageStatusBannerProps): ReactElement | null {
  const action = { label: 'Try again', onPress: onRetry };
  switch (status) {
    case 'downloading':
      return <Banner icon={CloudDownload} tone="primary" message="Getting events from Google…" />;
    case 'notDownloaded': {
      const message = dayCount === 1 ? 'This day isn’t downloaded' : 'These days aren’t downloaded';
      return <Banner icon={CloudOff} tone="warning" message={message} action={action} />;
    }
    case 'error':
      return (
        <Banner
          icon={TriangleAlert}
          tone="danger"
          message="Your calendar didn’t load"
          action={action}
        />
      );
    case 'reading':
    case 'ready':
      return null;
  }
}
