import type { SensorId, TimeRange } from './sensors';
import type { Availability, HardwareDetails, StreamFault } from './streams';

export type PlatformId = 'android' | 'ios';

export type SituationId =
  | 'boat'
  | 'coastal_walking'
  | 'work_at_height'
  | 'cycling'
  | 'indoor_stairs'
  | 'driving'
  | 'mountain_hiking'
  | 'running'
  | 'elevator_ride'
  | 'night_outdoor_work';

export interface Requirement {
  sensorId: SensorId;
  minRateHz: number;
  maxAccuracyM: number | null;
  mandatory: boolean;
}

export interface Situation {
  id: SituationId;
  nameKey: `situations.${SituationId}.name`;
  requirements: readonly Requirement[];
}

export type Grade = 'A' | 'B' | 'C' | 'F';
export type Verdict = 'capable' | 'marginal' | 'not_capable';
export type SessionState = 'running' | 'paused' | 'completed' | 'interrupted';

export interface Session {
  id: string;
  situationId: SituationId;
  /** Empty until the user names the session. */
  label: string;
  note: string;
  startedAt: string;
  /** Null while the session is running or paused. */
  endedAt: string | null;
  /** Local time minus UTC at `startedAt`: 540 in Seoul. */
  utcOffsetMinutes: number;
  activeMs: number;
  pauseCount: number;
  state: SessionState;
  score: number;
  verdict: Verdict;
  deviceModel: string;
  platform: PlatformId;
  osVersion: string;
  appVersion: string;
}

/** While a segment is open, `endedAt` is null and `endMs` is the time of the latest batch. */
export interface Segment extends TimeRange {
  sessionId: string;
  index: number;
  startedAt: string;
  endedAt: string | null;
}

export interface SensorFigures {
  samples: number;
  achievedHz: number;
  dropoutPct: number;
  meanAccuracy: number | null;
  /** Active time before the first sample; null without a sample. */
  firstSampleDelayMs: number | null;
  /** True when there are several samples and all have the same values. */
  isConstant: boolean;
}

export interface SensorResult extends SensorFigures {
  sessionId: string;
  sensorId: SensorId;
  /** The requirement as it stood when the session was graded. */
  requirement: Requirement;
  requestedHz: number;
  available: boolean;
  /** The sensor's status when the run started. */
  status: Availability;
  /** The latest fault of a stream that the sensor needs, during active time. */
  fault: StreamFault | null;
  hardware: HardwareDetails | null;
  grade: Grade;
}

/** Everything about a session except its samples. `results` are in requirement order. */
export interface SessionRecord {
  session: Session;
  segments: Segment[];
  results: SensorResult[];
}
