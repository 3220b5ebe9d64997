import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { BirdFormInput } from '../models/birdForm';

export type TabParamList = {
  Dashboard: undefined;
  Journal: undefined;
  Settings: undefined;
};

/** Preselects a bird. */
type BirdParams = { birdId?: string } | undefined;

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  /** Edits the bird with `birdId`, or adds one. `draft` restores an interrupted form. */
  BirdForm: { birdId?: string; draft?: BirdFormInput } | undefined;
  BirdDetail: { birdId: string };
  ArchivedBirds: undefined;
  LogWeight: BirdParams;
  EditWeight: { weightLogId: string };
  AddFeed: BirdParams;
  HealthNote: BirdParams;
  EditHealthNote: { healthNoteId: string };
  EntryDetail: { kind: 'weight' | 'health'; entryId: string };
  LogFlight: BirdParams;
  FlightReview: undefined;
  ManualFlight: BirdParams;
  EditFlight: { flightId: string };
  FlightSummary: { flightId: string };
  FlightDetail: { flightId: string };
  ImportWeights: BirdParams;
  ImportGpx: BirdParams;
  Restore: undefined;
  About: undefined;
};

export type ScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    // React Navigation types useNavigation() through this declaration merge.
    interface RootParamList extends RootStackParamList {}
  }
}
