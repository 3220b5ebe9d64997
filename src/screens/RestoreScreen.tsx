import { usePreventRemove } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { JobButton } from '../components/backup/JobButton';
import { RestorePreview } from '../components/backup/RestorePreview';
import { RestoreResult } from '../components/backup/RestoreResult';
import { Banner } from '../components/ui/Banner';
import { Button } from '../components/ui/Button';
import { EmptyState } from '../components/ui/EmptyState';
import { Screen } from '../components/ui/Screen';
import { useRestore } from '../hooks/backup/useRestore';
import { getUserMessage } from '../models/errors';
import type { ScreenProps } from '../navigation/routes';
import { hasChanges } from '../services/backup/restoreSummary';
import { showToast } from '../utils/toast';

function renderStep(content: ReactNode, footer: ReactNode) {
  return (
    <Screen title="Restore" footer={footer}>
      {content}
    </Screen>
  );
}

export function RestoreScreen({ navigation }: ScreenProps<'Restore'>) {
  const { picker, preview, merge } = useRestore();
  // Both jobs hold the database, so any other screen would wait with no explanation.
  usePreventRemove(preview.isPending || merge.isPending, () => showToast('info', 'Wait for this to finish.'));

  function pickFile() {
    if (!picker.isPending) picker.mutate();
  }

  if (merge.isSuccess) {
    return renderStep(
      <RestoreResult summary={merge.data} />,
      <Button label="Done" onPress={() => navigation.popTo('Tabs', { screen: 'Dashboard' })} />,
    );
  }

  if (preview.isSuccess && preview.data.birds.some(hasChanges)) {
    return renderStep(
      <RestorePreview fileName={preview.variables.name} summary={preview.data} />,
      <>
        {merge.isError && <Banner tone="error" title="Not restored" message={getUserMessage(merge.error)} />}
        <JobButton
          label="Restore"
          progressLabel="Restoring"
          job={merge}
          onPress={() => merge.mutate(preview.variables)}
        />
        <Button variant="text" label="Choose another file" disabled={merge.isPending} onPress={pickFile} />
      </>,
    );
  }

  return renderStep(
    <>
      {(preview.isIdle || preview.isPending) && (
        <EmptyState
          icon="backup-restore"
          title="Restore a backup"
          message="Choose a Tiercel backup or JSON export. You see a preview first, and nothing on this phone is deleted."
        />
      )}
      {preview.isError && (
        <EmptyState
          icon="file-alert-outline"
          title="Cannot restore this file"
          message={`${getUserMessage(preview.error)}\n\nNothing on this phone has changed.`}
        />
      )}
      {preview.isSuccess && (
        <EmptyState
          icon="check-all"
          title="Nothing to restore"
          message="This phone already has every record in this file, or a later edit of it."
        />
      )}
    </>,
    <JobButton
      label={preview.isIdle ? 'Choose a file' : 'Choose another file'}
      progressLabel="Checking the file"
      job={preview}
      onPress={pickFile}
    />,
  );
}
