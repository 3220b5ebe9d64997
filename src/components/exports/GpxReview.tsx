import type { GpxFile } from '../../hooks/exports/useGpxFile';
import { useGpxFlight } from '../../hooks/exports/useGpxFlight';
import { useFormatter } from '../../hooks/useFormatter';
import { joinDetails } from '../../utils/text';
import { FlightStats } from '../flights/FlightStats';
import { FlightForm } from '../flights/form/FlightForm';
import { RouteMap } from '../flights/map/RouteMap';
import { Banner } from '../ui/Banner';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { ProgressBar } from '../ui/ProgressBar';

interface GpxReviewProps {
  gpxFile: GpxFile;
  /** The bird that is selected at first. */
  birdId: string;
  onSaved: (flightId: string) => void;
}

export function GpxReview({ gpxFile: { name, track, duplicateBirdNames }, birdId, onSaved }: GpxReviewProps) {
  const { formatCount, formatDayAndTime, formatDistance } = useFormatter();
  const { flight, hasUsableTimes, saveFlight, saveProgress } = useGpxFlight(track, birdId);
  const trackSummary = joinDetails([
    formatCount(track.points.length, 'point'),
    track.segmentCount > 1 && formatCount(track.segmentCount, 'segment'),
  ]);

  return (
    <FlightForm
      title="Review Track"
      flight={flight}
      hasTimeFields={!hasUsableTimes}
      save={saveFlight}
      onSaved={() => onSaved(flight.id)}
      renderActions={() =>
        saveProgress !== null && <ProgressBar label="Saving the route" fraction={saveProgress} />
      }
    >
      {duplicateBirdNames.length > 0 && (
        <Banner
          title="Already in your log"
          message={`This flight is saved for ${duplicateBirdNames.join(' and ')}. Choose another bird, or go back.`}
        />
      )}
      <RouteMap points={track.points} />
      {hasUsableTimes ? (
        <>
          <FlightStats durationSec={flight.durationSec} distanceM={flight.distanceM} />
          <Card isList>
            <ListRow icon="clock-outline" title={formatDayAndTime(flight.startedAt)} subtitle="Start time" />
            <ListRow icon="file-outline" title={trackSummary} subtitle={name} />
          </Card>
        </>
      ) : (
        <Banner
          title="No usable times in this file"
          message={`Set when this ${formatDistance(flight.distanceM)} flight started and how long it lasted.`}
        />
      )}
    </FlightForm>
  );
}
