import type { SessionTextField } from './SessionStore';

export const TEXT_LENGTH_LIMITS: Record<SessionTextField, { min: number; max: number }> = {
  label: { min: 1, max: 60 },
  note: { min: 0, max: 500 },
};

export interface ValidatedText {
  /** The text to store. */
  text: string;
  /** In code points. */
  length: number;
  error: 'empty' | 'tooLong' | null;
}

export function validateText(field: SessionTextField, input: string): ValidatedText {
  const { min, max } = TEXT_LENGTH_LIMITS[field];
  const text = input.trim();
  const length = [...text].length;
  if (length < min) {
    return { text, length, error: 'empty' };
  }
  return { text, length, error: length > max ? 'tooLong' : null };
}
