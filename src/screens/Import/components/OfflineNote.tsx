import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';

import { Banner } from '@/components/Banner';

export function OfflineNote(): ReactElement {
  return <Banner icon={CloudOff} message="Offline – importing needs a connection" />;
}
