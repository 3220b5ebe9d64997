import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { lazy, useState } from 'react';

import { BirdDraftHost } from '../components/birds/BirdDraftHost';
import { RecordingHost } from '../components/flights/RecordingHost';
import { ReminderHost } from '../components/reminders/ReminderHost';
import { AboutScreen } from '../screens/AboutScreen';
import { AddFeedScreen } from '../screens/AddFeedScreen';
import { ArchivedBirdsScreen } from '../screens/ArchivedBirdsScreen';
import { BirdDetailScreen } from '../screens/BirdDetailScreen';
import { BirdFormScreen } from '../screens/BirdFormScreen';
import { EditFlightScreen } from '../screens/EditFlightScreen';
import { EditHealthNoteScreen } from '../screens/EditHealthNoteScreen';
import { EditWeightScreen } from '../screens/EditWeightScreen';
import { EntryDetailScreen } from '../screens/EntryDetailScreen';
import { FlightDetailScreen } from '../screens/FlightDetailScreen';
import { FlightReviewScreen } from '../screens/FlightReviewScreen';
import { FlightSummaryScreen } from '../screens/FlightSummaryScreen';
import { HealthNoteScreen } from '../screens/HealthNoteScreen';
import { LogFlightScreen } from '../screens/LogFlightScreen';
import { LogWeightScreen } from '../screens/LogWeightScreen';
import { ManualFlightScreen } from '../screens/ManualFlightScreen';
import { usePalette } from '../theme/themeContext';

import { ScreenLayout } from './ScreenLayout';
import { TabNavigator } from './TabNavigator';
import type { RootStackParamList } from './routes';

// These screens import file parsers, which must not be evaluated at launch.
const ImportWeightsScreen = lazy(async () => ({
  default: (await import('../screens/ImportWeightsScreen')).ImportWeightsScreen,
}));
const ImportGpxScreen = lazy(async () => ({
  default: (await import('../screens/ImportGpxScreen')).ImportGpxScreen,
}));
const RestoreScreen = lazy(async () => ({
  default: (await import('../screens/RestoreScreen')).RestoreScreen,
}));

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator() {
  const palette = usePalette();
  const [isReady, setIsReady] = useState(false);
  const baseTheme = palette.isDark ? DarkTheme : DefaultTheme;
  const theme = { ...baseTheme, colors: { ...baseTheme.colors, background: palette.background } };

  return (
    <NavigationContainer theme={theme} onReady={() => setIsReady(true)}>
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={({ route, children }) => <ScreenLayout routeName={route.name}>{children}</ScreenLayout>}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="BirdForm" component={BirdFormScreen} />
        {/* On iOS 26 a drag across the weight chart would otherwise swipe the screen back. */}
        <Stack.Screen
          name="BirdDetail"
          component={BirdDetailScreen}
          options={{ fullScreenGestureEnabled: false }}
        />
        <Stack.Screen name="ArchivedBirds" component={ArchivedBirdsScreen} />
        <Stack.Screen name="LogWeight" component={LogWeightScreen} />
        <Stack.Screen name="EditWeight" component={EditWeightScreen} />
        <Stack.Screen name="AddFeed" component={AddFeedScreen} />
        <Stack.Screen name="HealthNote" component={HealthNoteScreen} />
        <Stack.Screen name="EditHealthNote" component={EditHealthNoteScreen} />
        <Stack.Screen name="EntryDetail" component={EntryDetailScreen} />
        <Stack.Screen name="LogFlight" component={LogFlightScreen} />
        <Stack.Screen name="FlightReview" component={FlightReviewScreen} />
        <Stack.Screen name="ManualFlight" component={ManualFlightScreen} />
        <Stack.Screen name="EditFlight" component={EditFlightScreen} />
        <Stack.Screen name="FlightSummary" component={FlightSummaryScreen} />
        <Stack.Screen name="FlightDetail" component={FlightDetailScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
        <Stack.Screen name="ImportWeights" component={ImportWeightsScreen} />
        <Stack.Screen name="ImportGpx" component={ImportGpxScreen} />
        <Stack.Screen name="Restore" component={RestoreScreen} />
      </Stack.Navigator>
      {isReady && (
        <>
          <BirdDraftHost />
          <RecordingHost />
          <ReminderHost />
        </>
      )}
    </NavigationContainer>
  );
}
