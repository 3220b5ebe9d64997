import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ImportStep, StepKind } from '../../hooks/import/importSteps';
import type { ImportActions } from '../../hooks/import/useImportActions';
import type { ImportFlow } from '../../hooks/import/useImportFlow';
import { getUserMessage } from '../../models/errors';
import { createStyleHook } from '../../theme/themeContext';
import { BUTTON_HEIGHT, radii, spacing } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Banner } from '../ui/Banner';
import { ProgressBar } from '../ui/ProgressBar';
import { Screen } from '../ui/Screen';

export const SCREEN_TITLE = 'Import Weights';

export interface StepProps<Kind extends StepKind> {
  step: ImportStep<Kind>;
  flow: ImportFlow;
  actions: ImportActions;
}

const STAGES = ['File', 'Columns', 'Birds', 'Preview'] as const;

interface StepHeadingProps {
  stage: (typeof STAGES)[number];
  title: string;
  message: string;
}

export function StepHeading({ stage, title, message }: StepHeadingProps) {
  const styles = useStyles();
  const stageIndex = STAGES.indexOf(stage);
  return (
    <View style={styles.heading}>
      <View
        accessible
        aria-label={`Step ${stageIndex + 1} of ${STAGES.length}: ${stage}`}
        style={styles.stages}
      >
        {STAGES.map((name, index) => (
          <View key={name} style={styles.stage}>
            <View style={[styles.bar, index <= stageIndex && styles.reachedBar]} />
            <AppText
              variant="captionStrong"
              color={name === stage ? 'accentText' : 'textSecondary'}
              isCompact
            >
              {name}
            </AppText>
          </View>
        ))}
      </View>
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      <AppText color="textSecondary">{message}</AppText>
    </View>
  );
}

interface StepScreenProps {
  flow: ImportFlow;
  /** Replaces `buttons` once the step's job reports progress. */
  progressLabel?: string;
  /** The title of the banner that shows the job's error. */
  errorTitle?: string;
  buttons?: ReactNode;
  children: ReactNode;
}

export function StepScreen({
  flow: { job },
  progressLabel = 'Working',
  errorTitle = 'Could not continue',
  buttons,
  children,
}: StepScreenProps) {
  const styles = useStyles();
  const footer = buttons && (
    <>
      {job.isError && <Banner tone="error" title={errorTitle} message={getUserMessage(job.error)} />}
      {job.isPending && job.fraction > 0 ? (
        <View style={styles.progress}>
          <ProgressBar label={progressLabel} fraction={job.fraction} />
        </View>
      ) : (
        <View style={[styles.buttons, job.isPending && styles.busy]}>{buttons}</View>
      )}
    </>
  );
  return (
    <Screen title={SCREEN_TITLE} footer={footer}>
      <View style={[styles.content, job.isPending && styles.inert]}>{children}</View>
    </Screen>
  );
}

const useStyles = createStyleHook((palette) => ({
  heading: { gap: spacing.xs },
  stages: { flexDirection: 'row', gap: spacing.xs, marginBottom: spacing.ms },
  stage: { flex: 1, gap: spacing.xs },
  bar: { height: 4, borderRadius: radii.full, backgroundColor: palette.surfaceRaised },
  reachedBar: { backgroundColor: palette.accent },
  content: { flexGrow: 1, gap: spacing.ms },
  inert: { pointerEvents: 'none' },
  buttons: { gap: spacing.sm },
  busy: { opacity: 0.6, pointerEvents: 'none' },
  progress: { minHeight: BUTTON_HEIGHT, justifyContent: 'center' },
}));
