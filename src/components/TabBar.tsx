import { LinearGradient } from 'expo-linear-gradient';
import { router } from 'expo-router';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { useSelectionStore } from '@/lib/selection';
import { BRAND_COLORS, SHADOWS, useTheme } from '@/lib/theme';

import { Icon } from './Icon';
import { Text } from './Text';
import { TAB_BAR_HEIGHT, useBottomInset } from './useBottomInset';

const TABS = [
  { name: 'index', label: 'Day', icon: Sun },
  { name: 'calendar', label: 'Calendar', icon: CalendarDays },
  { name: 'search', label: 'Search', icon: Search },
];

const ACTION_STYLE = {
  width: TAB_BAR_HEIGHT,
  height: TAB_BAR_HEIGHT,
  borderRadius: TAB_BAR_HEIGHT / 2,
  alignItems: 'center',
  justifyContent: 'center',
} as const;

/** Opens Quick add for the selected day. */
export function openQuickAdd(): void {
  const { date } = useSelectionStore.getState();
  router.push({ pathname: '/quick-add', params: date === null ? {} : { date } });
}

/** The floating tabs and the Quick add button, over a fade that hides the rows behind them. */
export function TabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const background = useTheme().colors['background-end'];
  const paddingBottom = useBottomInset();
  const activeRoute = state.routes[state.index];

  function selectTab(name: string): void {
    // A second press on the active tab scrolls its list to the top.
    if (name === activeRoute?.name)
      navigation.emit({ type: 'tabPress', target: activeRoute.key, canPreventDefault: true });
    else navigation.navigate(name);
  }

  return (
    <View className="absolute inset-x-0 bottom-0 flex-row gap-2.5 px-4" style={{ paddingBottom }}>
      <LinearGradient
        colors={[`${background}00`, background, background]}
        locations={[0, 0.35, 1]}
        style={[StyleSheet.absoluteFill, { top: -24, pointerEvents: 'none' }]}
      />
      <View
        role="tablist"
        className="flex-1 flex-row rounded-full border border-border bg-card p-[5px]"
        style={SHADOWS.floating}
      >
        {TABS.map(({ name, label, icon }) => {
          const isActive = name === activeRoute?.name;
          const color = isActive ? 'primary' : 'muted';
          return (
            <Pressable
              key={name}
              role="tab"
              aria-selected={isActive}
              onPress={() => selectTab(name)}
              className={`flex-1 items-center justify-center gap-px rounded-full active:opacity-70 ${isActive ? 'bg-primary-tint' : 'bg-transparent'}`}
            >
              <Icon icon={icon} color={color} />
              <Text variant="caption" color={color} numberOfLines={1} maxFontSizeMultiplier={1.15}>
                {label}
              </Text>
            </Pressable>
          );
        })}
      </View>
      <Pressable
        role="button"
        aria-label="Quick add"
        onPress={openQuickAdd}
        className="rounded-full active:opacity-80"
        style={SHADOWS.action}
      >
        <LinearGradient
          colors={[BRAND_COLORS.lightGreen, BRAND_COLORS.green]}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 1 }}
          style={ACTION_STYLE}
        >
          <Plus size={28} color={BRAND_COLORS.cream} />
        </LinearGradient>
      </Pressable>
    </View>
  );
}
