import { forEachSamplePage } from '../storage/samplePages';
import type { SessionStore } from '../storage/SessionStore';
import type { MapContent } from '../types/map';
import type { Segment, SensorResult } from '../types/sessions';
import { PathBuilder } from './PathBuilder';
import { IntervalDistribution } from './timing';

type SampleReader = Pick<SessionStore, 'readSamples'>;

export async function readIntervalDistribution(
  store: SampleReader,
  result: SensorResult,
  segments: readonly Segment[],
): Promise<IntervalDistribution> {
  const distribution = new IntervalDistribution();
  await forEachSamplePage(store, result, segments, samples => distribution.addReadings(samples));
  return distribution;
}

export async function readPolylines(
  store: SampleReader,
  positionResult: SensorResult,
  segments: readonly Segment[],
): Promise<MapContent['polylines']> {
  const pathBuilder = new PathBuilder();
  await forEachSamplePage(store, positionResult, segments, samples =>
    pathBuilder.addReadings(samples),
  );
  return pathBuilder.listPolylines();
}
