import { useNavigation } from '@react-navigation/native';

import { BackupSection } from '../components/backup/BackupSection';
import { DeleteAllDataRow } from '../components/backup/DeleteAllDataRow';
import { ImportExportSection } from '../components/exports/ImportExportSection';
import { WeatherSection } from '../components/flights/WeatherSection';
import { ReminderSection } from '../components/reminders/ReminderSection';
import { DisplaySection } from '../components/settings/DisplaySection';
import { Card } from '../components/ui/Card';
import { ListRow } from '../components/ui/ListRow';
import { Section } from '../components/ui/Section';
import { TabHeader } from '../components/ui/TabHeader';
import { TabScrollView } from '../components/ui/TabScrollView';

export function SettingsScreen() {
  const navigation = useNavigation();
  return (
    <TabScrollView>
      <TabHeader title="Settings" />
      <ReminderSection />
      <DisplaySection />
      <WeatherSection />
      <BackupSection />
      <ImportExportSection />
      <Section title="Privacy">
        <Card isList>
          <ListRow
            icon="shield-check-outline"
            title="About Tiercel"
            subtitle="Version, and what can leave this phone"
            onPress={() => navigation.navigate('About')}
          />
          <DeleteAllDataRow />
        </Card>
      </Section>
    </TabScrollView>
  );
}
