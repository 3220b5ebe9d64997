import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { BackupPrompt } from '../components/backup/BackupPrompt';
import { BirdCard } from '../components/dashboard/BirdCard';
import { QuickActions } from '../components/dashboard/QuickActions';
import { WeekStrip } from '../components/dashboard/WeekStrip';
import { Button } from '../components/ui/Button';
import { EmptyState } from '../components/ui/EmptyState';
import { QueryView } from '../components/ui/QueryView';
import { TabHeader } from '../components/ui/TabHeader';
import { TabScrollView } from '../components/ui/TabScrollView';
import { useAppContext } from '../hooks/useAppContext';
import { useDashboard } from '../hooks/useDashboard';
import { useFormatter } from '../hooks/useFormatter';
import type { Dashboard } from '../services/dashboard';

function getTitle(dashboard: Dashboard | undefined): string {
  if (dashboard === undefined || dashboard.birds.length === 0) return 'Tiercel';
  const birdCount = dashboard.birds.length;
  const weighedCount = dashboard.weighedTodayBirdIds.length;
  if (birdCount === 1) return weighedCount === 1 ? 'Weighed today' : 'Time to weigh';
  return weighedCount === birdCount ? 'All birds weighed' : `${weighedCount} of ${birdCount} weighed`;
}

function DashboardContent({ birds, archivedBirdCount, week, weighedTodayBirdIds }: Dashboard) {
  const navigation = useNavigation();
  const archiveButton = archivedBirdCount > 0 && (
    <Button
      variant="text"
      icon="archive-outline"
      label={`Archived birds (${archivedBirdCount})`}
      onPress={() => navigation.navigate('ArchivedBirds')}
    />
  );

  if (birds.length === 0) {
    return (
      <EmptyState
        title={archivedBirdCount > 0 ? 'No current birds' : 'No birds yet'}
        message="Add your bird to track weight, flights and health. No account needed."
      >
        <Button label="Add Bird" onPress={() => navigation.navigate('BirdForm')} />
        {archiveButton || (
          <Button variant="text" label="Restore a backup" onPress={() => navigation.navigate('Restore')} />
        )}
      </EmptyState>
    );
  }
  return (
    <>
      <WeekStrip week={week} />
      <BackupPrompt />
      {birds.map((bird) => (
        <BirdCard key={bird.id} bird={bird} isWeighedToday={weighedTodayBirdIds.includes(bird.id)} />
      ))}
      {archiveButton}
    </>
  );
}

export function DashboardScreen() {
  const { system } = useAppContext();
  const { today, formatLongDate } = useFormatter();
  const query = useDashboard();

  useEffect(() => {
    if (!query.isPending) system.hideSplashScreen();
  }, [system, query.isPending]);

  return (
    <>
      <TabScrollView>
        <TabHeader
          overline={formatLongDate(today)}
          title={getTitle(query.isError ? undefined : query.data)}
        />
        <QueryView query={query}>{(dashboard) => <DashboardContent {...dashboard} />}</QueryView>
      </TabScrollView>
      <QuickActions />
    </>
  );
}
