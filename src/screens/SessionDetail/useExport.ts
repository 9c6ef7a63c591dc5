import { useEffect, useRef, useState } from 'react';
import { exportSession } from '../../export/exportFiles';
import { useKeepAwake } from '../../hooks/useKeepAwake';
import { useLocale } from '../../hooks/useLocale';
import { useServices, useSessionStore } from '../../store/contexts';
import type { SessionRecord } from '../../types/sessions';

/** Runs one export at a time. Leaving the screen cancels it. */
export function useExport(record: SessionRecord) {
  const locale = useLocale();
  const services = useServices();
  const store = useSessionStore();
  const activeExport = useRef<AbortController | null>(null);
  const [progressPct, setProgressPct] = useState<number | null>(null);
  const [hasFailed, setHasFailed] = useState(false);

  // A long export outlasts the screen's timeout, and a locked phone suspends it.
  useKeepAwake(progressPct !== null);
  useEffect(() => () => activeExport.current?.abort(), []);

  async function startExport(): Promise<void> {
    if (activeExport.current) {
      return;
    }
    activeExport.current = new AbortController();
    setHasFailed(false);
    setProgressPct(0);
    try {
      await exportSession({
        record,
        store,
        locale,
        services,
        signal: activeExport.current.signal,
        onProgress: fraction => setProgressPct(Math.round(100 * fraction)),
      });
    } catch {
      setHasFailed(true);
    } finally {
      activeExport.current = null;
      setProgressPct(null);
    }
  }

  return { progressPct, hasFailed, startExport, cancelExport: () => activeExport.current?.abort() };
}
