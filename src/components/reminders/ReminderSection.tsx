import { StyleSheet, View } from 'react-native';

import { useReminderSwitches } from '../../hooks/reminders/useReminderSwitches';
import { useAppContext } from '../../hooks/useAppContext';
import { useUpdateSettings } from '../../hooks/useUpdateSettings';
import { REMINDER_KINDS, type ReminderKind } from '../../models/reminder';
import { useSettingsStore } from '../../stores/settingsStore';
import { spacing } from '../../theme/tokens';
import { showErrorToast } from '../../utils/toast';
import { AppText } from '../ui/AppText';
import { Banner } from '../ui/Banner';
import { Card } from '../ui/Card';
import { Chip } from '../ui/Chip';
import { Section } from '../ui/Section';
import { SwitchRow } from '../ui/SwitchRow';

import { ReminderTimeButton } from './ReminderTimeButton';

const TITLES: Record<ReminderKind, string> = {
  weight: 'Weight check',
  feeding: 'Feeding',
  flight: 'Flight log',
};

export function ReminderSection() {
  const { system } = useAppContext();
  const settings = useSettingsStore();
  const updateSettings = useUpdateSettings();
  const { switchReminder, isDenied, dismissDenial } = useReminderSwitches();

  return (
    <Section title="Reminders">
      <Card isList>
        {REMINDER_KINDS.map((kind) => (
          <View key={kind} style={styles.row}>
            <ReminderTimeButton
              label={`${TITLES[kind]} time`}
              timeOfDay={settings[`${kind}ReminderTime`]}
              onChange={(timeOfDay) => updateSettings({ [`${kind}ReminderTime`]: timeOfDay })}
            />
            <View style={styles.switchRow}>
              <SwitchRow
                title={TITLES[kind]}
                subtitle={settings[`${kind}ReminderOn`] ? 'Every day' : 'Off'}
                value={settings[`${kind}ReminderOn`]}
                onChange={(isOn) => switchReminder({ kind, isOn })}
              />
            </View>
          </View>
        ))}
      </Card>
      {isDenied ? (
        <Banner
          icon="bell-off-outline"
          title="Notifications are not allowed"
          message="Reminders stay off until you allow notifications for Tiercel in your device settings."
          onDismiss={dismissDenial}
        >
          <Chip
            isEmphasized
            label="Open settings"
            onPress={() => system.openAppSettings().catch(showErrorToast)}
          />
        </Banner>
      ) : (
        <AppText variant="detail" color="textSecondary">
          Tap a time to change it.
        </AppText>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.ms },
  switchRow: { flex: 1 },
});
