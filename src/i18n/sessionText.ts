import type { PlatformId, Session } from '../types/sessions';
import type { Locale } from './locale';

const SYSTEM_NAMES: Record<PlatformId, string> = { android: 'Android', ios: 'iOS' };

export function formatSystem({
  platform,
  osVersion,
}: Pick<Session, 'platform' | 'osVersion'>): string {
  return `${SYSTEM_NAMES[platform]} ${osVersion}`.trim();
}

/** The session's label, or its situation's name while it has none. */
export function getSessionTitle({ label, situationId }: Session, { t }: Locale): string {
  return label || t(`situations.${situationId}.name`);
}

export function joinDetails(...details: string[]): string {
  return details.filter(detail => detail !== '').join(' · ');
}
