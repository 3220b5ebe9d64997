import { useState } from 'react';

import { useBirdFlights } from '../../hooks/flights/useFlights';
import type { Bird } from '../../models/bird';
import { type FlightPeriod, formatSeason } from '../../models/flights/season';
import type { BirdFlights } from '../../services/flights/birdFlights';
import { EntryRow } from '../journal/EntryRow';
import { Card } from '../ui/Card';
import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';
import { EmptyState } from '../ui/EmptyState';
import { ENTRY_ICONS } from '../ui/Icon';
import { QueryView } from '../ui/QueryView';

import { FlightTotals, HeadCounts } from './FlightTotals';

export function BirdFlightsTab({ bird }: { bird: Bird }) {
  const [requestedPeriod, setRequestedPeriod] = useState<FlightPeriod | null>(null);

  function renderFlights({ periods, period, totals, headCounts, recentFlights }: BirdFlights) {
    if (totals.flightCount === 0) {
      return (
        <EmptyState
          icon={ENTRY_ICONS.flight}
          title="No flights yet"
          message="Log a flight to see time in the field, success rate and head count."
        />
      );
    }
    return (
      <>
        <ChipRow isScrollable>
          {periods.map((option) => (
            <Chip
              key={option}
              label={option === 'allTime' ? 'All time' : formatSeason(option)}
              isSelected={option === period}
              onPress={() => setRequestedPeriod(option)}
            />
          ))}
        </ChipRow>
        <FlightTotals period={period} totals={totals} />
        <HeadCounts headCounts={headCounts} />
        <Card isList label="Recent flights">
          {recentFlights.map((flight) => (
            <EntryRow key={flight.id} entry={{ kind: 'flight', record: flight }} bird={bird} showsDate />
          ))}
        </Card>
      </>
    );
  }

  return <QueryView query={useBirdFlights(bird.id, requestedPeriod)}>{renderFlights}</QueryView>;
}
