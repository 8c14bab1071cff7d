import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactElement } from 'react';

import { CardSegment } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { List } from '@/components/List';
import { SectionHeader } from '@/components/SectionHeader';
import type { Brief } from '@/lib/agenda';

import { type BriefRow, buildBriefRows } from '../rows';
import { BriefItem } from './BriefItem';
import { Greeting } from './Greeting';
import { OverviewCard } from './OverviewCard';

function renderRow({ item: row }: { item: BriefRow }): ReactElement {
  if (row.type === 'header') return <SectionHeader title={row.title} detail={row.detail} />;
  return (
    <CardSegment isFirst={row.isFirst} isLast={row.isLast}>
      <BriefItem entry={row.entry} rank={row.rank} />
    </CardSegment>
  );
}

export function BriefList({ brief }: { brief: Brief }): ReactElement {
  return (
    <List
      data={buildBriefRows(brief)}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      renderItem={renderRow}
      ListHeaderComponent={
        <>
          <Greeting brief={brief} />
          <OverviewCard brief={brief} />
        </>
      }
      ListEmptyComponent={
        <EmptyState
          icon={Sun}
          title="Nothing planned – add something?"
          message="Nothing is left over from earlier days either."
          action={{ label: 'Quick add', icon: Plus, onPress: () => router.push('/quick-add') }}
        />
      }
      contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: 16 }}
    />
  );
}
