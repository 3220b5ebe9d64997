/** Times are milliseconds since the Unix epoch, weights grams, distances metres and booleans 0 or 1. */
export const INITIAL_SCHEMA = `
CREATE TABLE birds (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 40),
  species TEXT NOT NULL CHECK (length(species) BETWEEN 1 AND 60),
  hatchYear INTEGER CHECK (hatchYear >= 1950),
  ringId TEXT CHECK (length(ringId) <= 30),
  sex TEXT NOT NULL CHECK (sex IN ('Male', 'Female', 'Unknown')),
  trainingStage TEXT NOT NULL CHECK (trainingStage IN ('Beginner', 'Intermediate', 'Advanced')),
  status TEXT NOT NULL CHECK (status IN ('Active', 'Training', 'Hunting')),
  targetMinG REAL CHECK (targetMinG BETWEEN 1 AND 10000),
  targetMaxG REAL CHECK (targetMaxG BETWEEN 1 AND 10000),
  photoUri TEXT,
  archiveReason TEXT CHECK (archiveReason IN ('Released', 'Transferred', 'Lost', 'Dead', 'Retired')),
  archivedAt INTEGER,
  createdAt INTEGER NOT NULL,
  updatedAt INTEGER NOT NULL,
  CHECK (targetMinG < targetMaxG),
  CHECK ((archiveReason IS NULL) = (archivedAt IS NULL))
) STRICT;

CREATE TABLE weightLogs (
  id TEXT PRIMARY KEY,
  birdId TEXT NOT NULL REFERENCES birds (id) ON DELETE CASCADE,
  loggedAt INTEGER NOT NULL,
  weightG REAL NOT NULL CHECK (weightG BETWEEN 1 AND 10000),
  feedG REAL CHECK (feedG BETWEEN 0 AND 2000),
  foodType TEXT,
  note TEXT,
  response INTEGER CHECK (response BETWEEN 1 AND 5),
  casting TEXT CHECK (casting IS NULL OR casting IN ('Normal', 'Abnormal', 'None')),
  mutes TEXT CHECK (mutes IS NULL OR mutes IN ('Normal', 'Green', 'Watery', 'Bloody')),
  updatedAt INTEGER NOT NULL
) STRICT;
CREATE INDEX weightLogsByBird ON weightLogs (birdId, loggedAt);
CREATE INDEX weightLogsByTime ON weightLogs (loggedAt);

CREATE TABLE healthNotes (
  id TEXT PRIMARY KEY,
  birdId TEXT NOT NULL REFERENCES birds (id) ON DELETE CASCADE,
  notedAt INTEGER NOT NULL,
  plumage TEXT NOT NULL CHECK (plumage IN ('Good', 'Damaged', 'Broken feathers', 'Imping needed')),
  moltStage TEXT NOT NULL CHECK (moltStage IN ('None', 'Starting', 'Mid', 'Late', 'Complete')),
  wellness INTEGER NOT NULL CHECK (wellness BETWEEN 1 AND 5),
  notes TEXT,
  updatedAt INTEGER NOT NULL
) STRICT;
CREATE INDEX healthNotesByBird ON healthNotes (birdId, notedAt);
CREATE INDEX healthNotesByTime ON healthNotes (notedAt);

CREATE TABLE flights (
  id TEXT PRIMARY KEY,
  birdId TEXT NOT NULL REFERENCES birds (id) ON DELETE CASCADE,
  startedAt INTEGER NOT NULL,
  endedAt INTEGER NOT NULL,
  durationSec INTEGER NOT NULL CHECK (durationSec >= 0),
  distanceM REAL NOT NULL CHECK (distanceM >= 0),
  source TEXT NOT NULL CHECK (source IN ('GPS', 'Manual')),
  weatherTempC REAL,
  weatherWindKph REAL CHECK (weatherWindKph >= 0),
  weatherWindDir TEXT,
  weatherCondition TEXT,
  weatherHumidity INTEGER CHECK (weatherHumidity BETWEEN 0 AND 100),
  weatherSource TEXT NOT NULL CHECK (weatherSource IN ('Auto', 'Manual', 'None')),
  quarryType TEXT,
  success INTEGER CHECK (success IN (0, 1)),
  notes TEXT,
  state TEXT NOT NULL CHECK (state IN ('Recording', 'Paused', 'Saved')),
  updatedAt INTEGER NOT NULL
) STRICT;
CREATE INDEX flightsByBird ON flights (birdId, startedAt);
CREATE INDEX flightsByTime ON flights (startedAt);
CREATE UNIQUE INDEX singleFlightInProgress ON flights (state <> 'Saved') WHERE state <> 'Saved';

CREATE TABLE routePoints (
  id INTEGER PRIMARY KEY,
  flightId TEXT NOT NULL REFERENCES flights (id) ON DELETE CASCADE,
  seq INTEGER NOT NULL CHECK (seq >= 0),
  segmentIndex INTEGER NOT NULL CHECK (segmentIndex >= 0),
  lat REAL NOT NULL CHECK (lat BETWEEN -90 AND 90),
  lon REAL NOT NULL CHECK (lon BETWEEN -180 AND 180),
  accuracyM REAL CHECK (accuracyM >= 0),
  recordedAt INTEGER,
  UNIQUE (flightId, seq)
) STRICT;

-- One row while a flight is in progress.
CREATE TABLE activeRecording (
  flightId TEXT PRIMARY KEY REFERENCES flights (id) ON DELETE CASCADE,
  activeDurationMs INTEGER NOT NULL CHECK (activeDurationMs >= 0),
  lastActiveAt INTEGER NOT NULL,
  -- JSON: the route points that end the current segment if nothing more is recorded.
  pendingPoints TEXT NOT NULL
) STRICT;

-- No row until a setting is changed.
CREATE TABLE settings (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  weightUnit TEXT NOT NULL CHECK (weightUnit IN ('g', 'oz', 'lboz')),
  showGramTenths INTEGER NOT NULL CHECK (showGramTenths IN (0, 1)),
  distanceUnit TEXT NOT NULL CHECK (distanceUnit IN ('km', 'mi')),
  theme TEXT NOT NULL CHECK (theme IN ('system', 'light', 'dark')),
  weightReminderOn INTEGER NOT NULL CHECK (weightReminderOn IN (0, 1)),
  weightReminderTime TEXT NOT NULL,
  feedingReminderOn INTEGER NOT NULL CHECK (feedingReminderOn IN (0, 1)),
  feedingReminderTime TEXT NOT NULL,
  flightReminderOn INTEGER NOT NULL CHECK (flightReminderOn IN (0, 1)),
  flightReminderTime TEXT NOT NULL,
  autoWeather INTEGER NOT NULL CHECK (autoWeather IN (0, 1))
) STRICT;

-- JSON values that belong to this phone and are not backed up, such as dismissed notices.
CREATE TABLE localState (
  key TEXT PRIMARY KEY,
  value TEXT NOT NULL
) STRICT;
`;
