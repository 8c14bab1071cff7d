import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Bell from 'lucide-react-native/icons/bell';
import Sunrise from 'lucide-react-native/icons/sunrise';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { ListCard } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import type { Option } from '@/components/OptionSheet';
import { SectionHeader } from '@/components/SectionHeader';
import { Switch } from '@/components/Switch';
import { useDateFormatter } from '@/components/useDateFormatter';
import type { Settings } from '@/lib/model';
import { useServices } from '@/lib/services';

import { OptionRow } from './OptionRow';
import { PermissionBanner } from './PermissionBanner';

const REMINDER_OPTIONS: Option<Settings['reminderMinutes']>[] = [
  { value: null, label: 'Off' },
  { value: 5, label: '5 min before' },
  { value: 10, label: '10 min before' },
  { value: 30, label: '30 min before' },
];

type NotificationSectionsProps = {
  settings: Settings;
  onChange: (changes: Partial<Settings>) => void;
};

/** The settings that schedule notifications: the Daily Brief and event reminders. */
export function NotificationSections({
  settings,
  onChange,
}: NotificationSectionsProps): ReactElement {
  const services = useServices();
  const briefTimeText = useDateFormatter().formatClockTime(settings.briefTime);

  async function pickBriefTime(): Promise<void> {
    const briefTime = await services.dateTimePicker.pickTime({
      title: 'Daily Brief time',
      value: settings.briefTime,
    });
    if (briefTime !== null) onChange({ briefTime });
  }

  return (
    <>
      <SectionHeader variant="overline" title="Daily Brief" />
      <ListCard>
        <ListRow
          icon={Sunrise}
          label="Show each morning"
          accessory={
            <Switch
              label="Show the Daily Brief each morning"
              value={settings.briefEnabled}
              onChange={(briefEnabled) => onChange({ briefEnabled })}
            />
          }
        />
        {settings.briefEnabled && (
          <ListRow
            icon={Bell}
            label="Time"
            accessory={
              <Button
                variant="neutral"
                size="small"
                label={briefTimeText}
                aria-label={`Daily Brief time, ${briefTimeText}`}
                onPress={() => void pickBriefTime()}
              />
            }
          />
        )}
      </ListCard>

      <SectionHeader variant="overline" title="Reminders" />
      <ListCard>
        <OptionRow
          icon={AlarmClock}
          label="Event reminders"
          subtitle="A notification before each event that has a time."
          options={REMINDER_OPTIONS}
          value={settings.reminderMinutes}
          onChange={(reminderMinutes) => onChange({ reminderMinutes })}
        />
      </ListCard>
      {(settings.briefEnabled || settings.reminderMinutes !== null) && <PermissionBanner />}
    </>
  );
}
