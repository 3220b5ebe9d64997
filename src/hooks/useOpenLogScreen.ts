import { useNavigation } from '@react-navigation/native';

import { listBirds } from '../database/birdRepository';
import { showErrorToast } from '../utils/toast';

import { useAppContext } from './useAppContext';

export type LogScreenName = 'LogWeight' | 'AddFeed' | 'LogFlight' | 'HealthNote';

/** Returns a function that opens a logging screen, or Add Bird when there is no bird to log for. */
export function useOpenLogScreen(): (screenName: LogScreenName) => void {
  const navigation = useNavigation();
  const { database } = useAppContext();

  return (screenName) => {
    listBirds(database).then((birds) => {
      const hasCurrentBird = birds.some((bird) => bird.archivedAt === null);
      navigation.navigate(hasCurrentBird ? screenName : 'BirdForm');
    }, showErrorToast);
  };
}
