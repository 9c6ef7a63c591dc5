import { useTranslation } from 'react-i18next';
import { GrowingButton } from '../../components/common/Button';
import { WrappingRow } from '../../components/common/layout';
import { useDoubleTapGuard } from '../../hooks/useDoubleTapGuard';
import type { Recorder } from '../../recording/Recorder';

export function WarmUpActions({ recorder }: { recorder: Recorder }) {
  const { t } = useTranslation();
  // These buttons appear where "Start run" was.
  const runUnlessDoubleTap = useDoubleTapGuard({ isMountedByTap: true });
  return (
    <WrappingRow $gap={8}>
      <GrowingButton
        variant="secondary"
        label={t('actions.cancel')}
        onPress={() => runUnlessDoubleTap(() => recorder.stopRun())}
      />
      <GrowingButton
        label={t('warmUp.startNow')}
        onPress={() => runUnlessDoubleTap(() => recorder.startMeasuring())}
      />
    </WrappingRow>
  );
}
