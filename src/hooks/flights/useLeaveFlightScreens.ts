import { CommonActions, useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

import type { RootStackParamList } from '../../navigation/routes';

const FLIGHT_ROUTE_NAMES: (keyof RootStackParamList)[] = ['LogFlight', 'FlightReview', 'ManualFlight'];

/** Returns a function that closes the flight logging screens and, given `savedFlightId`, opens its summary. */
export function useLeaveFlightScreens(): (savedFlightId?: string) => void {
  const navigation = useNavigation<NativeStackNavigationProp<RootStackParamList>>();
  return (savedFlightId) =>
    navigation.dispatch((state) => {
      const keptRoutes = state.routes.filter(({ name }) => !FLIGHT_ROUTE_NAMES.includes(name));
      const summaryRoutes = savedFlightId
        ? [{ name: 'FlightSummary', params: { flightId: savedFlightId } }]
        : [];
      const routes = [...keptRoutes, ...summaryRoutes];
      return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
    });
}
