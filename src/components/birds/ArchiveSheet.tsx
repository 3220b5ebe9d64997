import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { useSetBirdArchive } from '../../hooks/birds/useSetBirdArchive';
import { ARCHIVE_REASONS, archiveFormSchema, type Bird } from '../../models/bird';
import { ChoiceField } from '../form/ChoiceField';
import { PastTimeField } from '../form/PastTimeField';
import { SaveErrorBanner } from '../form/SaveErrorBanner';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { createOptions } from '../ui/SegmentedControl';
import { Sheet } from '../ui/Sheet';

interface ArchiveSheetProps {
  bird: Bird;
  onClose: () => void;
  onArchived: () => void;
}

export function ArchiveSheet({ bird, onClose, onArchived }: ArchiveSheetProps) {
  const [openedAt] = useState(Date.now);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(archiveFormSchema),
    defaultValues: { archivedAt: openedAt },
  });
  const archive = useSetBirdArchive(bird);
  const submit = handleSubmit((values) => archive.mutate(values, { onSuccess: onArchived }));

  return (
    <Sheet
      title={`Archive ${bird.name}`}
      onClose={onClose}
      footer={<Button label="Archive" onPress={submit} />}
    >
      <AppText color="textSecondary">
        The bird leaves the Dashboard and keeps its whole history. You can bring it back at any time.
      </AppText>
      <ChoiceField
        control={control}
        name="archiveReason"
        label="Reason"
        options={createOptions(ARCHIVE_REASONS)}
      />
      <PastTimeField control={control} name="archivedAt" label="Date" mode="date" />
      <SaveErrorBanner error={archive.error} />
    </Sheet>
  );
}
