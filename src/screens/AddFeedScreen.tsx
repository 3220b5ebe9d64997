import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { AddFeedForm } from '../components/feed/AddFeedForm';
import { QueryView } from '../components/ui/QueryView';
import { useFeedTargets } from '../hooks/weights/useFeedTargets';
import type { ScreenProps } from '../navigation/routes';
import type { FeedTarget } from '../services/feedTargets';
import { showToast } from '../utils/toast';

/** Without `birdId`, prefers a bird that has not been fed since its weigh-in. */
function findInitialTarget(
  targets: readonly FeedTarget[],
  birdId: string | undefined,
): FeedTarget | undefined {
  if (birdId !== undefined) return targets.find(({ bird }) => bird.id === birdId);
  return targets.find(({ weighIn }) => weighIn.feedG === null) ?? targets[0];
}

function LogWeightRedirect({ birdId }: { birdId: string | undefined }) {
  const navigation = useNavigation();
  useEffect(() => {
    showToast('info', 'Weigh first, then add the feed', 'There is no weigh-in from the last 12 hours.');
    navigation.dispatch(StackActions.replace('LogWeight', { birdId }));
  }, [navigation, birdId]);
  return null;
}

export function AddFeedScreen({ route }: ScreenProps<'AddFeed'>) {
  const birdId = route.params?.birdId;
  return (
    <QueryView query={useFeedTargets()} screenTitle="Add Feed">
      {(targets) => {
        const initialTarget = findInitialTarget(targets, birdId);
        return initialTarget ? (
          <AddFeedForm targets={targets} initialTarget={initialTarget} />
        ) : (
          <LogWeightRedirect birdId={birdId} />
        );
      }}
    </QueryView>
  );
}
