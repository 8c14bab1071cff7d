import { useScrollToTop } from 'expo-router';
import { type ReactElement, useCallback, useMemo, useRef, useState } from 'react';
import { View } from 'react-native';

import { List, type ListRef } from '@/components/List';
import { Screen } from '@/components/Screen';
import { StatusBanners } from '@/components/StatusBanners';
import { useTabBarInset } from '@/components/useBottomInset';
import { useCompletingTasks } from '@/components/useTaskActions';
import { useNow } from '@/lib/clock';
import { useHasLaunched } from '@/lib/launch';
import { usePlanner } from '@/lib/planner';
import { useSelectedDate } from '@/lib/selection';
import { useServices } from '@/lib/services';
import { useTheme } from '@/lib/theme';

import { DateHeader } from './components/DateHeader';
import { DayStatusView } from './components/DayStatusView';
import { DayToolbar } from './components/DayToolbar';
import { FirstSyncBanners } from './components/FirstSyncBanners';
import { RowCell, RowsContext } from './components/RowCell';
import { RowView } from './components/RowView';
import { TopBar } from './components/TopBar';
import { WeekStrip } from './components/WeekStrip';
import { WorkloadCard } from './components/WorkloadCard';
import { useDashboardContent } from './hooks/useDashboardContent';
import { useIsMotionReduced } from './hooks/useIsMotionReduced';
import { buildDashboardRows, type DashboardRow } from './rows';

/** The scroll offset at which the large date has left the screen. */
const COLLAPSE_OFFSET = 44;

export function DashboardScreen(): ReactElement {
  const { RefreshControl } = useServices();
  const planner = usePlanner();
  const { colors } = useTheme();
  const now = useNow();
  const hasLaunched = useHasLaunched();
  const bottomInset = useTabBarInset();
  const listRef = useRef<ListRef<DashboardRow>>(null);
  useScrollToTop(listRef);

  const [date, selectDate] = useSelectedDate();
  const completingTasks = useCompletingTasks();
  const [expandedKeys, setExpandedKeys] = useState<ReadonlySet<string>>(new Set());
  const [isCollapsed, setIsCollapsed] = useState(false);
  const [isRefreshing, setIsRefreshing] = useState(false);

  const { content, week, agendas, hasLoaded, retry } = useDashboardContent(date, expandedKeys);
  const rows = useMemo(
    () => buildDashboardRows(content, expandedKeys, now, completingTasks),
    [content, expandedKeys, now, completingTasks],
  );

  const isMotionReduced = useIsMotionReduced();
  const rowsContext = useMemo(
    () => ({ date, rows, isMotionReduced }),
    [date, rows, isMotionReduced],
  );

  const toggleSection = useCallback((key: string) => {
    setExpandedKeys((keys) => {
      const nextKeys = new Set(keys);
      if (!nextKeys.delete(key)) nextKeys.add(key);
      return nextKeys;
    });
  }, []);

  const renderRow = useCallback(
    ({ item: row }: { item: DashboardRow }) =>
      row.type === 'status' ? (
        <DayStatusView status={row.status} onRetry={retry} />
      ) : (
        <RowView row={row} onToggle={toggleSection} />
      ),
    [retry, toggleSection],
  );

  const listHeader = useMemo(
    () => (
      <View>
        <DateHeader date={date} onSelect={selectDate} />
        <WeekStrip week={week} agendas={agendas} selectedDate={date} onSelect={selectDate} />
        <WorkloadCard agenda={content.agenda} status={content.status} />
        <DayToolbar content={content} />
      </View>
    ),
    [agendas, content, date, selectDate, week],
  );

  async function refreshItems(): Promise<void> {
    setIsRefreshing(true);
    await planner.sync.syncAll();
    setIsRefreshing(false);
  }

  return (
    <Screen isScrollable={false} header={<TopBar collapsedDate={isCollapsed ? date : null} />}>
      <StatusBanners className="px-4 pb-2" />
      <FirstSyncBanners />
      <View className={`h-px ${isCollapsed ? 'bg-border' : 'bg-transparent'}`} />
      <RowsContext value={rowsContext}>
        {/* At launch the reads take less time than drawing a list of placeholders would. */}
        {(hasLoaded || hasLaunched) && (
          <List
            ref={listRef}
            data={rows}
            keyExtractor={(row) => row.key}
            getItemType={(row) => row.type}
            renderItem={renderRow}
            CellRendererComponent={RowCell}
            ListHeaderComponent={listHeader}
            contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: bottomInset + 12 }}
            onScroll={({ nativeEvent }) =>
              setIsCollapsed(nativeEvent.contentOffset.y > COLLAPSE_OFFSET)
            }
            refreshControl={
              <RefreshControl
                refreshing={isRefreshing}
                onRefresh={() => void refreshItems()}
                tintColor={colors.primary}
                colors={[colors.primary]}
                progressBackgroundColor={colors.card}
              />
            }
          />
        )}
      </RowsContext>
    </Screen>
  );
}
