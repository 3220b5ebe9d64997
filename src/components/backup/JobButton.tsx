import { StyleSheet, View } from 'react-native';

import { BUTTON_HEIGHT } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { ProgressBar } from '../ui/ProgressBar';

interface JobButtonProps {
  label: string;
  progressLabel: string;
  disabled?: boolean;
  job: { isPending: boolean; fraction: number };
  onPress: () => void;
}

/** A primary button that becomes a progress bar of the same height while its job runs. */
export function JobButton({ progressLabel, job, ...buttonProps }: JobButtonProps) {
  if (!job.isPending) return <Button {...buttonProps} />;
  return (
    <View style={styles.progress}>
      <ProgressBar label={progressLabel} fraction={job.fraction} />
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { minHeight: BUTTON_HEIGHT, justifyContent: 'center' },
});
