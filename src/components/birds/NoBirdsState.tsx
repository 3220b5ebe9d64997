import { StackActions, useNavigation } from '@react-navigation/native';

import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

/** For a logging screen that has no bird to log for. */
export function NoBirdsState() {
  const navigation = useNavigation();
  return (
    <EmptyState title="No birds yet" message="Add a bird first, then log for it here.">
      <Button label="Add Bird" onPress={() => navigation.dispatch(StackActions.replace('BirdForm'))} />
    </EmptyState>
  );
}
