import type { Reading, TimeRange } from '../../src/types/sensors';
import type {
  Requirement,
  Segment,
  SensorResult,
  Session,
  SessionRecord,
} from '../../src/types/sessions';

export const SESSION_ID = 'session-1';
export const WHOLE_SESSION: TimeRange = { startMs: 0, endMs: Number.MAX_SAFE_INTEGER };

/** By default a completed, capable, one-minute run of Work at height. */
export function buildSession(overrides: Partial<Session> = {}): Session {
  return {
    id: SESSION_ID,
    situationId: 'work_at_height',
    label: '',
    note: '',
    startedAt: '2027-01-09T12:00:00.000Z',
    endedAt: '2027-01-09T12:01:00.000Z',
    utcOffsetMinutes: 0,
    activeMs: 60_000,
    pauseCount: 0,
    state: 'completed',
    score: 100,
    verdict: 'capable',
    deviceModel: 'Test Phone',
    platform: 'android',
    osVersion: '15',
    appVersion: '1.0.0',
    ...overrides,
  };
}

function buildSegment(overrides: Partial<Segment> = {}): Segment {
  const { startedAt, endedAt, activeMs } = buildSession();
  return {
    sessionId: SESSION_ID,
    index: 0,
    startedAt,
    endedAt,
    startMs: 0,
    endMs: activeMs,
    ...overrides,
  };
}

export function buildRequirement(overrides: Partial<Requirement> = {}): Requirement {
  return { sensorId: 'accel', minRateHz: 25, maxAccuracyM: null, mandatory: true, ...overrides };
}

type ResultOverrides = Partial<Omit<SensorResult, 'requirement'>> & {
  requirement?: Partial<Requirement>;
};

/** By default one minute of acceleration at 50 Hz, graded A against a mandatory 25 Hz. */
export function buildResult(overrides: ResultOverrides = {}): SensorResult {
  const sensorId = overrides.sensorId ?? overrides.requirement?.sensorId ?? 'accel';
  const status = overrides.status ?? 'available';
  return {
    sessionId: SESSION_ID,
    sensorId,
    available: status === 'available',
    samples: 3000,
    achievedHz: 50,
    dropoutPct: 0,
    meanAccuracy: null,
    firstSampleDelayMs: 0,
    isConstant: false,
    grade: 'A',
    requestedHz: 50,
    status,
    fault: null,
    hardware: null,
    ...overrides,
    requirement: buildRequirement({ sensorId, ...overrides.requirement }),
  };
}

interface RecordOverrides {
  session?: Partial<Session>;
  segments?: Partial<Segment>[];
  results?: ResultOverrides[];
}

/** Segments and results take the session's id. By default one segment spans `activeMs`. */
export function buildRecord(overrides: RecordOverrides = {}): SessionRecord {
  const session = buildSession(overrides.session);
  const { id: sessionId, startedAt, endedAt, activeMs } = session;
  const { segments = [{ startedAt, endedAt, endMs: activeMs }], results = [{}] } = overrides;
  return {
    session,
    segments: segments.map((segment, index) => buildSegment({ ...segment, sessionId, index })),
    results: results.map(result => buildResult({ ...result, sessionId })),
  };
}

export function buildReading(overrides: Partial<Reading> = {}): Reading {
  return {
    segmentIndex: 0,
    sensorId: 'accel',
    t: 0,
    values: [0, 0, 9.81],
    accuracy: null,
    ...overrides,
  };
}

export function buildReadings(timesMs: readonly number[], overrides: Partial<Reading> = {}) {
  return timesMs.map(t => buildReading({ ...overrides, t }));
}

/** Returns `startMs` and each further `intervalMs` before `endMs`. */
export function listTimesMs(startMs: number, endMs: number, intervalMs: number) {
  const length = Math.ceil((endMs - startMs) / intervalMs);
  return Array.from({ length }, (_value, index) => startMs + index * intervalMs);
}
