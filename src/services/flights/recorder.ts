import { createSerialQueue } from '../../database/connection';
import { deleteFlight, hasFlightInProgress } from '../../database/flightRepository';
import {
  finishRecording,
  insertRecording,
  loadRecording,
  updateRecording,
} from '../../database/recordingRepository';
import { UserFacingError } from '../../models/errors';
import { createEmptyFlight, type Flight } from '../../models/flight';
import type { LocationFix } from '../../models/recording/fix';
import {
  extendRecording,
  pauseRecording,
  type Recording,
  resumeRecording,
  startRecording,
} from '../../models/recording/recording';
import type { AppContext } from '../dependencies';

export type RecorderContext = Pick<AppContext, 'database' | 'location'> & {
  system: Pick<AppContext['system'], 'createId'>;
};

export interface RecorderState {
  recording: Recording | null;
  /** Why the last automatic commit failed. Recording continues in memory, and the next commit catches up. */
  commitError: unknown;
}

export const IDLE_RECORDER_STATE: RecorderState = { recording: null, commitError: null };

/** How often the elapsed time is committed while no fixes arrive. */
export const HEARTBEAT_INTERVAL_MS = 1000;
/** A process that the system restarts for the location task carries on only after a gap shorter than this. */
const MAX_RESTART_GAP_MS = 5 * 60_000;

/**
 * The only writer of a flight in progress. Calls run one at a time, in order, and a command changes the state
 * only after its commit. Stop is `pause`, followed by `save`, `discard` or `resume`.
 */
export class Recorder {
  private state = IDLE_RECORDER_STATE;
  private isLoaded = false;
  /** True from loading a flight that an earlier process left until `recover` reports it. */
  private isInterrupted = false;
  private queuedBatchCount = 0;
  private hasDeferredCommit = false;
  private readonly listeners = new Set<(state: RecorderState) => void>();
  private readonly enqueue = createSerialQueue();

  constructor(
    private readonly context: RecorderContext,
    private readonly getNow = () => Date.now(),
  ) {}

  /** Calls `listener` now and after every change. Returns a function that unsubscribes. */
  subscribe(listener: (state: RecorderState) => void): () => void {
    this.listeners.add(listener);
    listener(this.state);
    return () => this.listeners.delete(listener);
  }

  /** Call at launch. Pauses and returns a flight that an earlier process left, and stops orphaned updates. */
  recover(): Promise<Recording | null> {
    return this.runCommand(async (now) => {
      const { recording } = this.state;
      if (recording !== null && !this.isInterrupted) return null;
      this.isInterrupted = false;
      if (recording !== null) await this.commitOrReport(pauseRecording(recording, now));
      await this.context.location.stopUpdates();
      return this.state.recording;
    });
  }

  start(birdId: string): Promise<void> {
    return this.runCommand(async (now) => {
      if (this.state.recording !== null) return;
      const id = this.context.system.createId();
      const recording = startRecording(createEmptyFlight({ id, birdId, startedAt: now, source: 'GPS' }));
      await this.startUpdates(() => insertRecording(this.context.database, recording));
      this.setState({ recording, commitError: null });
    });
  }

  pause(): Promise<void> {
    return this.runCommand(async (now) => {
      await this.commit(pauseRecording(this.requireRecording(), now));
      await this.context.location.stopUpdates();
    });
  }

  resume(): Promise<void> {
    return this.runCommand(async (now) => {
      const recording = this.requireRecording();
      if (recording.flight.state === 'Recording') return;
      await this.startUpdates(() => this.commit(resumeRecording(recording, now)));
    });
  }

  /** `flight` is the paused recording's flight with the review's changes. */
  save(flight: Flight): Promise<void> {
    return this.runCommand(async () => {
      const recording = this.requireRecording();
      const { id, state } = recording.flight;
      if (id !== flight.id || state !== 'Paused') {
        throw new Error(`Cannot save flight ${flight.id}: flight ${id} has state ${state}`);
      }
      await finishRecording(this.context.database, recording, { ...flight, state: 'Saved' });
      this.setState(IDLE_RECORDER_STATE);
    });
  }

  discard(): Promise<void> {
    return this.runCommand(async () => {
      await deleteFlight(this.context.database, this.requireRecording().flight.id);
      await this.clear();
    });
  }

  /** Ends the recording if its flight was deleted, as by deleting its bird. */
  sync(): Promise<void> {
    return this.runCommand(async () => {
      if (!(await hasFlightInProgress(this.context.database))) await this.clear();
    });
  }

  /** Commits the elapsed time and whatever `fixes` add to the route. A heartbeat passes no fixes. */
  recordFixes(fixes: readonly LocationFix[]): Promise<void> {
    const now = this.getNow();
    this.queuedBatchCount += 1;
    return this.enqueue(async () => {
      this.queuedBatchCount -= 1;
      if (!this.isLoaded) await this.loadForLocationTask(now);
      const { recording } = this.state;
      if (recording?.flight.state !== 'Recording') return;
      const isRedundant =
        fixes.length === 0 && Math.abs(now - recording.lastActiveAt) < HEARTBEAT_INTERVAL_MS;
      if (isRedundant && !this.hasDeferredCommit) return;

      const extended = extendRecording(recording, fixes, now);
      // Batches that queued behind a slow write share one commit, or the backlog would delay Pause and Stop.
      this.hasDeferredCommit = this.queuedBatchCount > 0;
      if (this.hasDeferredCommit) this.state = { ...this.state, recording: extended };
      else await this.commitOrReport(extended);
    });
  }

  /** `now` is the time of the call, however long `command` waits for its turn. */
  private runCommand<Result>(command: (now: number) => Promise<Result>): Promise<Result> {
    const now = this.getNow();
    return this.enqueue(async () => {
      if (!this.isLoaded) await this.load();
      return command(now);
    });
  }

  private async load() {
    const stored = await loadRecording(this.context.database);
    this.isLoaded = true;
    this.isInterrupted = stored !== null;
    this.setState({ recording: stored?.recording ?? null, commitError: null });
    return stored;
  }

  /** The task's registration outlives the process, so fixes can arrive before any command. */
  private async loadForLocationTask(now: number): Promise<void> {
    const stored = await this.load();
    if (stored?.wasRecording && now - stored.recording.lastActiveAt < MAX_RESTART_GAP_MS) {
      await this.commitOrReport(resumeRecording(stored.recording, now));
    } else {
      await this.context.location.stopUpdates();
    }
  }

  private requireRecording(): Recording {
    if (this.state.recording !== null) return this.state.recording;
    throw new UserFacingError('No flight has state Recording or Paused', 'No flight is being recorded.');
  }

  /** Starts location updates, and stops them again if `commitStateChange` fails. */
  private async startUpdates(commitStateChange: () => Promise<void>): Promise<void> {
    const { location } = this.context;
    try {
      await location.startUpdates((fixes) => this.recordFixes(fixes));
    } catch (error) {
      throw new UserFacingError(
        `startUpdates failed: ${String(error)}`,
        'GPS could not start. Check that location is on and allowed for Tiercel.',
        { cause: error },
      );
    }
    try {
      await commitStateChange();
    } catch (error) {
      await location.stopUpdates();
      throw error;
    }
  }

  private async commit(recording: Recording): Promise<void> {
    const flightExists = await updateRecording(this.context.database, recording);
    if (!flightExists) return this.clear();
    this.setState({ recording: { ...recording, uncommittedPoints: [] }, commitError: null });
  }

  private commitOrReport(recording: Recording): Promise<void> {
    return this.commit(recording).catch((commitError: unknown) => this.setState({ recording, commitError }));
  }

  private async clear(): Promise<void> {
    this.setState(IDLE_RECORDER_STATE);
    await this.context.location.stopUpdates();
  }

  private setState(state: RecorderState): void {
    this.state = state;
    for (const listener of this.listeners) listener(state);
  }
}
