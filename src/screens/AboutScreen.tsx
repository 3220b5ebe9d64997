import { Platform, StyleSheet, View } from 'react-native';

import { AppText } from '../components/ui/AppText';
import { Card } from '../components/ui/Card';
import { ListRow } from '../components/ui/ListRow';
import { Mark } from '../components/ui/Mark';
import { Screen } from '../components/ui/Screen';
import { useAppContext } from '../hooks/useAppContext';
import { spacing } from '../theme/tokens';

export function AboutScreen() {
  const { system, weatherProvider } = useAppContext();
  return (
    <Screen title="About">
      <View style={styles.identity}>
        <Mark size={88} />
        <AppText role="heading" variant="largeTitle">
          Tiercel
        </AppText>
        <AppText color="textSecondary" isCentered>
          Falconry Bird Log
        </AppText>
        <AppText variant="detail" color="textSecondary">
          Version {system.appVersion}
        </AppText>
      </View>
      <Card label="Your records">
        <AppText>
          Your birds, entries, routes and photos are stored on this phone. Tiercel has no account, no server
          and no advertising, and collects nothing about you.
        </AppText>
        {Platform.OS === 'android' && (
          <AppText>Android’s cloud backup is turned off for Tiercel, so make your own in Settings.</AppText>
        )}
      </Card>
      <Card isList label="What can leave this phone">
        <ListRow
          icon="map-outline"
          title="Map tile requests"
          subtitle="A map loads its tiles from Google, which sees your IP address and the area on screen. The route is drawn on this phone."
        />
        <ListRow
          icon="share-variant-outline"
          title="Files that you share"
          subtitle="Backups, exports and reports go only where you send them. They are not encrypted, and a route shows where you fly."
        />
        {Platform.OS === 'ios' && (
          <ListRow
            icon="cloud-outline"
            title="Your iCloud backup"
            subtitle="If this iPhone backs up to iCloud or a computer, that backup can include Tiercel’s records."
          />
        )}
        {weatherProvider !== null && (
          <ListRow
            icon="weather-partly-cloudy"
            title="Weather auto-fill"
            subtitle="If you turn it on, a flight’s location and time go to the weather service."
          />
        )}
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: spacing.xs, paddingBottom: spacing.ms },
});
