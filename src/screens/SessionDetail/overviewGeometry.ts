import type { OverviewBucket } from '../../storage/SessionStore';

const MAX_BUCKET_COUNT = 60;
const MIN_BAR_HEIGHT = 3;
const MAX_BAR_HEIGHT_RATIO = 0.7;

interface OverviewPlot {
  width: number;
  height: number;
  durationMs: number;
  /** The swing that fills the height when no bucket has a larger one. */
  minSpan: number;
}

interface OverviewBar {
  timeMs: number;
  path: string;
}

/** Whole seconds, because a bucket holds whole batches and the bars should be evenly spaced. */
export function computeBucketMs(durationMs: number): number {
  return Math.ceil(durationMs / MAX_BUCKET_COUNT / 1000) * 1000;
}

function computeSwing({ minima, maxima }: OverviewBucket): number {
  return Math.max(
    ...maxima.map((maximum, channelIndex) => maximum - (minima[channelIndex] ?? maximum)),
  );
}

/** One vertical bar a bucket, as tall as its largest swing. A pause has no bucket and stays empty. */
export function listOverviewBars(
  buckets: readonly OverviewBucket[],
  plot: OverviewPlot,
): OverviewBar[] {
  const fullSwing = Math.max(plot.minSpan, ...buckets.map(computeSwing));
  return buckets.map(bucket => {
    const timeMs = (bucket.firstMs + bucket.lastMs) / 2;
    const x = (plot.width * timeMs) / plot.durationMs;
    const barHeight = Math.max(
      MIN_BAR_HEIGHT,
      (MAX_BAR_HEIGHT_RATIO * plot.height * computeSwing(bucket)) / fullSwing,
    );
    return {
      timeMs,
      path: `M${x.toFixed(1)} ${((plot.height - barHeight) / 2).toFixed(1)}v${barHeight.toFixed(1)}`,
    };
  });
}

export function joinBarPaths(bars: readonly OverviewBar[]): string {
  return bars.map(({ path }) => path).join('');
}
