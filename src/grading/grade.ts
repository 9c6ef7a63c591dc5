import type { Grade, Requirement, SensorFigures } from '../types/sessions';

export type PassingGrade = Exclude<Grade, 'F'>;

interface GradeThreshold {
  /** The lowest `achievedHz`, as a share of `minRateHz`. */
  minRateRatio: number;
  maxDropoutPct: number;
}

export const GRADE_THRESHOLDS: Record<PassingGrade, GradeThreshold> = {
  A: { minRateRatio: 1, maxDropoutPct: 2 },
  B: { minRateRatio: 0.8, maxDropoutPct: 10 },
  C: { minRateRatio: 0.5, maxDropoutPct: 100 },
};

type GradedFigures = Pick<SensorFigures, 'achievedHz' | 'dropoutPct' | 'meanAccuracy'>;

/** An unknown accuracy is not within a limit. */
export function isAccuracyWithinLimit(
  meanAccuracy: number | null,
  maxAccuracyM: number | null,
): boolean {
  return maxAccuracyM === null || (meanAccuracy !== null && meanAccuracy <= maxAccuracyM);
}

export function computeGrade(figures: GradedFigures, requirement: Requirement): Grade {
  function meetsThreshold({ minRateRatio, maxDropoutPct }: GradeThreshold): boolean {
    return (
      figures.achievedHz >= minRateRatio * requirement.minRateHz &&
      figures.dropoutPct <= maxDropoutPct
    );
  }

  if (
    meetsThreshold(GRADE_THRESHOLDS.A) &&
    isAccuracyWithinLimit(figures.meanAccuracy, requirement.maxAccuracyM)
  ) {
    return 'A';
  }
  if (meetsThreshold(GRADE_THRESHOLDS.B)) {
    return 'B';
  }
  return meetsThreshold(GRADE_THRESHOLDS.C) ? 'C' : 'F';
}
