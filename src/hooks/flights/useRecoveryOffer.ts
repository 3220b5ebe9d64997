import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { getBird } from '../../database/birdRepository';
import { formatDuration } from '../../utils/duration';
import { joinDetails } from '../../utils/text';
import { showErrorToast } from '../../utils/toast';
import { useAppContext } from '../useAppContext';
import { useFormatter } from '../useFormatter';

import { useRecorder, useRecorderCommand } from './useRecorder';

/** On mount, offers to resume or save a flight that an earlier process left. */
export function useRecoveryOffer(): void {
  const navigation = useNavigation();
  const { database, dialogs } = useAppContext();
  const { formatDistance, formatDayAndTime } = useFormatter();
  const recorder = useRecorder();
  const runCommand = useRecorderCommand();

  const offerRecovery = useEffectEvent(async () => {
    const flight = (await recorder.recover())?.flight;
    if (flight === undefined) return;
    const bird = await getBird(database, flight.birdId);
    const progress = `${formatDuration(flight.durationSec)} and ${formatDistance(flight.distanceM)}`;
    const choice = await dialogs.showDialog({
      title: 'Unfinished flight',
      message: `${joinDetails([bird?.name, formatDayAndTime(flight.startedAt)])}\n${progress} were recorded before Tiercel closed.`,
      cancelLabel: 'Later',
      actions: [
        { label: 'Resume', value: 'resume' },
        { label: 'Review and save', value: 'save' },
      ],
    });
    if (choice === null) return;
    if (choice === 'resume') runCommand('resume');
    navigation.navigate(choice === 'resume' ? 'LogFlight' : 'FlightReview');
  });

  useEffect(() => {
    offerRecovery().catch(showErrorToast);
  }, []);
}
