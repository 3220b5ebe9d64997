import { useFormatter } from '../../hooks/useFormatter';
import { hasChanges, type RestoreSummary } from '../../services/backup/restoreSummary';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Section } from '../ui/Section';

import { BirdChangesCard } from './BirdChangesCard';

export function RestorePreview({ fileName, summary }: { fileName: string; summary: RestoreSummary }) {
  const { formatDayAndTime, formatCount } = useFormatter();
  const changedBirds = summary.birds.filter(hasChanges);
  const unchangedBirds = summary.birds.filter((changes) => !hasChanges(changes));
  return (
    <>
      <Card label={`Saved ${formatDayAndTime(summary.exportedAt)}`}>
        <AppText variant="bodyStrong">{fileName}</AppText>
        <AppText variant="detail" color="textSecondary">
          {summary.areSettingsRestored
            ? 'Your settings are restored too.'
            : 'Nothing on this phone is deleted, and your settings stay as they are. Where both have the same record, the later edit is kept.'}
        </AppText>
      </Card>
      <Section title={`${formatCount(summary.birds.length, 'bird')} in this file`}>
        {[...changedBirds, ...unchangedBirds].map((changes) => (
          <BirdChangesCard key={changes.bird.id} changes={changes} />
        ))}
      </Section>
    </>
  );
}
