import { z } from 'zod';

const timeSchema = z.number().nonnegative();

const pauseSchema = z.object({
  startMs: timeSchema,
  endMs: timeSchema.nullable().transform(endMs => endMs ?? Infinity),
});

const metadataSchema = z.object({
  deviceModel: z.string(),
  platform: z.enum(['android', 'ios']),
  durationMs: timeSchema,
  pauses: z
    .array(pauseSchema)
    .transform(pauses => pauses.toSorted((a, b) => a.startMs - b.startMs))
    .default([]),
});

export type RecordingMetadata = z.infer<typeof metadataSchema>;

function validatePauses({ pauses, durationMs }: RecordingMetadata): void {
  let previousEndMs = 0;
  for (const { startMs, endMs } of pauses) {
    if (endMs < startMs) {
      throw new Error(`pauses: endMs ${endMs} is before startMs ${startMs}`);
    }
    if (startMs > durationMs) {
      throw new Error(`pauses: startMs ${startMs} is after durationMs ${durationMs}`);
    }
    if (startMs < previousEndMs) {
      throw new Error(`pauses: startMs ${startMs} is inside another pause`);
    }
    previousEndMs = endMs;
  }
}

/** Parses the text of recording.json. The returned pauses are in time order. */
export function parseMetadata(text: string): RecordingMetadata {
  const { data: metadata, error } = metadataSchema.safeParse(JSON.parse(text));
  if (error) {
    throw new Error(z.prettifyError(error));
  }
  validatePauses(metadata);
  return metadata;
}
