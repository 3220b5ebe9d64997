import { getWellnessLabel, type HealthNote, MOLT_DESCRIPTIONS } from '../../models/healthNote';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';

export function HealthNoteDetails({
  healthNote: { wellness, plumage, moltStage },
}: {
  healthNote: HealthNote;
}) {
  return (
    <Card isList>
      <ListRow
        icon="heart-pulse"
        title={getWellnessLabel(wellness)}
        subtitle={`Wellness, ${wellness} of 5`}
      />
      <ListRow icon="feather" title={plumage} subtitle="Plumage" />
      <ListRow icon="autorenew" title={MOLT_DESCRIPTIONS[moltStage]} subtitle="Molt stage" />
    </Card>
  );
}
