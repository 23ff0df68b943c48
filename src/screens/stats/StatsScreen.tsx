import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { ErrorState } from '@components/ErrorState';
import { GoalDialog } from '@components/GoalDialog';
import { IconAction } from '@components/IconAction';
import { ListSkeleton } from '@components/ListSkeleton';
import { Screen } from '@components/Screen';
import { ScreenHeader } from '@components/ScreenHeader';
import { TabBar } from '@components/TabBar';
import { useServices } from '@hooks/useServices';
import { useToday } from '@hooks/useToday';
import { loadStatsOverview } from '@services/stats/loadStatsOverview';
import { getMessage } from '@strings/messages';
import { CONTENT_COLUMN_STYLE, SPACING } from '@theme/tokens';

import { CalendarTab } from './components/CalendarTab';
import { MilestonesTab } from './components/MilestonesTab';
import { SummaryTab } from './components/SummaryTab';

const TABS = ['overview', 'calendar', 'milestones'] as const;
type Tab = (typeof TABS)[number];

export function StatsScreen(): ReactElement {
  const [selectedTab, setSelectedTab] = useState<Tab>('overview');
  const [isEditingGoal, setIsEditingGoal] = useState(false);
  return (
    <Screen hasBottomBar>
      <ScreenHeader title={getMessage('stats.title')} leading="none">
        <IconAction
          icon="target"
          label={getMessage('stats.goal.title')}
          onPress={() => setIsEditingGoal(true)}
        />
      </ScreenHeader>
      <TabBar<Tab>
        tabs={TABS}
        selectedTab={selectedTab}
        getTabLabel={tab => getMessage(`stats.tab.${tab}`)}
        onSelect={setSelectedTab}
      />
      <TabContent tab={selectedTab} onSelectTab={setSelectedTab} />
      {isEditingGoal && <GoalDialog onDismiss={() => setIsEditingGoal(false)} />}
    </Screen>
  );
}

function TabContent({ tab, onSelectTab }: { tab: Tab; onSelectTab(tab: Tab): void }): ReactElement {
  const services = useServices();
  const today = useToday();
  const overviewQuery = useQuery({
    queryKey: ['stats', 'overview', today],
    queryFn: () => loadStatsOverview(today, services),
    placeholderData: keepPreviousData,
    // Refetches on focus, because a listening session notifies only when it ends.
    subscribed: useIsFocused(),
    staleTime: 0,
  });

  if (overviewQuery.isPending) {
    return <ListSkeleton />;
  }
  if (overviewQuery.isError) {
    return <ErrorState onRetry={overviewQuery.refetch} />;
  }
  const overview = overviewQuery.data;
  return (
    <ScrollView key={tab} contentContainerStyle={styles.content}>
      {tab === 'overview' && (
        <SummaryTab overview={overview} onShowMilestones={() => onSelectTab('milestones')} />
      )}
      {tab === 'calendar' && <CalendarTab today={today} />}
      {tab === 'milestones' && <MilestonesTab milestones={overview.milestones} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: SPACING.md,
    ...CONTENT_COLUMN_STYLE,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
});
