import { NoBirdsState } from '../components/birds/NoBirdsState';
import { GpxReview } from '../components/exports/GpxReview';
import { AppText } from '../components/ui/AppText';
import { Banner } from '../components/ui/Banner';
import { Button } from '../components/ui/Button';
import { EmptyState } from '../components/ui/EmptyState';
import { ENTRY_ICONS } from '../components/ui/Icon';
import { ProgressBar } from '../components/ui/ProgressBar';
import { QueryView } from '../components/ui/QueryView';
import { Screen } from '../components/ui/Screen';
import { useSelectableBirds } from '../hooks/birds/useBirds';
import { useGpxFile } from '../hooks/exports/useGpxFile';
import { useFormatter } from '../hooks/useFormatter';
import type { Bird } from '../models/bird';
import { getUserMessage } from '../models/errors';
import { MAX_GPX_MEGABYTES, MAX_GPX_POINT_COUNT } from '../models/gpxTrack';
import type { ScreenProps } from '../navigation/routes';
import { showToast } from '../utils/toast';

const TITLE = 'Import GPX';

export function ImportGpxScreen({ navigation, route }: ScreenProps<'ImportGpx'>) {
  const { formatInteger } = useFormatter();
  const { gpxFile, pickFile, isPending, progress, error } = useGpxFile();
  const birdsQuery = useSelectableBirds(route.params?.birdId);

  function openFlight(flightId: string) {
    showToast('success', 'Flight imported');
    navigation.replace('FlightDetail', { flightId });
  }

  function renderFilePicker() {
    const footer = (
      <>
        {error && <Banner tone="error" title="Not imported" message={getUserMessage(error)} />}
        {progress !== null && <ProgressBar label="Reading the track" fraction={progress} />}
        <Button label="Choose file" icon="folder-open-outline" disabled={isPending} onPress={pickFile} />
      </>
    );
    return (
      <Screen title={TITLE} footer={footer}>
        <EmptyState
          icon={ENTRY_ICONS.flight}
          title="Bring in a flight"
          message="Choose a GPX file from a telemetry receiver or a watch."
        >
          <AppText variant="detail" color="textSecondary" isCentered>
            Up to {MAX_GPX_MEGABYTES} MB and {formatInteger(MAX_GPX_POINT_COUNT)} points
          </AppText>
        </EmptyState>
      </Screen>
    );
  }

  function renderStep(birds: Bird[]) {
    const birdId = route.params?.birdId ?? birds[0]?.id;
    if (birdId === undefined)
      return (
        <Screen title={TITLE}>
          <NoBirdsState />
        </Screen>
      );
    if (gpxFile === null) return renderFilePicker();
    return <GpxReview gpxFile={gpxFile} birdId={birdId} onSaved={openFlight} />;
  }

  return (
    <QueryView query={birdsQuery} screenTitle={TITLE}>
      {renderStep}
    </QueryView>
  );
}
