import type { ReactElement } from 'react';
import { type DimensionValue, View } from 'react-native';

import { type DayAgenda, listAccountIntervals } from '@/lib/agenda';
import { useNow } from '@/lib/clock';
import type { Interval } from '@/lib/model';
import { useAccountProfiles } from '@/lib/planner';
import { useTheme } from '@/lib/theme';

import { Text } from './Text';
import { useDateFormatter } from './useDateFormatter';
import { useIsNarrow } from './useIsNarrow';

const AXIS_HOURS = [8, 11, 14, 17, 20];
const NARROW_AXIS_HOURS = [8, 14, 20];

function toPercentage(durationMs: number, bounds: Interval): DimensionValue {
  return `${(durationMs / (bounds.end - bounds.start)) * 100}%`;
}

type DayTimelineBarProps = {
  agenda: DayAgenda;
  /** Adds a lane for the blocks that a plan proposes. */
  plannedIntervals?: Interval[];
};

/** One lane of busy time for each account, over the agenda's daytime. */
export function DayTimelineBar({ agenda, plannedIntervals }: DayTimelineBarProps): ReactElement {
  const { colors, getAccent } = useTheme();
  const accounts = useAccountProfiles();
  const formatter = useDateFormatter();
  const now = useNow();
  const axisHours = useIsNarrow() ? NARROW_AXIS_HOURS : AXIS_HOURS;
  const bounds = agenda.daytimeBounds;

  const lanes = accounts.map(({ id, label, color }) => ({
    key: id,
    label,
    color: getAccent(color).solid,
    intervals: listAccountIntervals(agenda, id),
  }));
  if (plannedIntervals) {
    lanes.push({
      key: 'planned',
      label: 'Planned',
      color: colors.primary,
      intervals: plannedIntervals,
    });
  }
  const description = lanes
    .map(
      ({ label, intervals }) =>
        `${label}: ${intervals.map(formatter.formatTimeRange).join(', ') || 'free'}`,
    )
    .join('. ');

  return (
    <View accessible role="img" aria-label={description} className="flex-row gap-2">
      <View className="max-w-[24%] py-0.5">
        {lanes.map(({ key, label }) => (
          <Text
            key={key}
            variant="caption"
            weight="regular"
            color="muted"
            numberOfLines={1}
            maxFontSizeMultiplier={1}
          >
            {label}
          </Text>
        ))}
      </View>
      <View className="flex-1 gap-0.5">
        <View className="py-0.5">
          {lanes.map(({ key, color, intervals }) => (
            <View key={key} className="my-[3px] h-2.5 overflow-hidden rounded-full bg-fill">
              {intervals.map(({ start, end }, index) => (
                <View
                  key={index}
                  className="absolute h-full min-w-1.5 rounded-full"
                  style={{
                    left: toPercentage(start - bounds.start, bounds),
                    width: toPercentage(end - start, bounds),
                    backgroundColor: color,
                  }}
                />
              ))}
            </View>
          ))}
          {now >= bounds.start && now <= bounds.end && (
            <View
              className="absolute inset-y-0 w-0.5 rounded-full bg-now"
              style={{ left: toPercentage(now - bounds.start, bounds) }}
            />
          )}
        </View>
        <View className="flex-row justify-between">
          {axisHours.map((hour) => (
            <Text
              key={hour}
              variant="caption"
              weight="regular"
              color="muted"
              maxFontSizeMultiplier={1}
            >
              {formatter.formatHour(hour)}
            </Text>
          ))}
        </View>
      </View>
    </View>
  );
}
