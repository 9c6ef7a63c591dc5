import type { ChannelId } from '../types/sensors';
import type { Grade, Verdict } from '../types/sessions';
import type { Availability } from '../types/streams';
import type { ColorName } from './tokens';

export const GRADE_COLORS: Record<Grade, ColorName> = {
  A: 'accent',
  B: 'info',
  C: 'warning',
  F: 'danger',
};

export const VERDICT_COLORS: Record<Verdict, ColorName> = {
  capable: 'accent',
  marginal: 'warning',
  not_capable: 'danger',
};

export const AVAILABILITY_COLORS: Record<Availability, ColorName> = {
  available: 'accent',
  permission_needed: 'warning',
  disabled: 'warning',
  missing: 'danger',
  not_exposed: 'danger',
};

const CHANNEL_COLORS: Partial<Record<ChannelId, ColorName>> = {
  x: 'danger',
  z: 'info',
  pitch: 'danger',
  longitude: 'info',
  trackedCount: 'info',
};

export function getChannelColor(channelId: ChannelId): ColorName {
  return CHANNEL_COLORS[channelId] ?? 'accent';
}
