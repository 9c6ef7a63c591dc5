import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Button } from '../../components/common/Button';
import { ConfirmDialog } from '../../components/common/Dialog';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { ErrorView } from '../../components/common/StatusView';
import { RefusalBanner } from '../../components/results/RefusalBanner';
import { getSituation } from '../../grading/situations';
import type { ScreenProps } from '../../routes/types';
import { listNeededPermissionIds } from '../../sensors/availability';
import { LanguageButton } from './LanguageButton';
import { MeasuringView } from './MeasuringView';
import { RunBanners } from './RunBanners';
import { RunControls } from './RunControls';
import { useRecorder } from './useRecorder';
import { useRunExit } from './useRunExit';
import { WarmUpActions } from './WarmUpActions';
import { WarmUpView } from './WarmUpView';

export function RunScreen({ navigation, route }: ScreenProps<'Run'>) {
  const { t } = useTranslation();
  const { situationId, streamInfos } = route.params;
  const situation = getSituation(situationId);
  const sensorIds = situation.requirements.map(({ sensorId }) => sensorId);
  const { recorder, sessionId } = useRecorder(situation, streamInfos);
  const phase = useStore(recorder.state, state => state.phase);
  const { isConfirming, setExitState } = useRunExit(navigation, phase, sessionId);
  const titleBar = <ScreenHeader title={t(situation.nameKey)} accessory={<LanguageButton />} />;

  function confirmStop(): void {
    setExitState('none');
    recorder.stopRun();
  }

  if (phase === 'idle' || phase === 'warming_up' || phase === 'cancelled') {
    return (
      <Screen header={titleBar} footer={<WarmUpActions recorder={recorder} />}>
        <WarmUpView recorder={recorder} sensorIds={sensorIds} streamInfos={streamInfos} />
      </Screen>
    );
  }

  if (phase === 'save_failed') {
    return (
      <Screen
        header={titleBar}
        footer={
          <Button
            variant="secondary"
            label={t('run.discard')}
            onPress={() => setExitState('confirming')}
          />
        }
      >
        <ErrorView
          title={t('run.saveFailedTitle')}
          body={t('run.saveFailedBody')}
          onRetry={() => recorder.retrySave()}
        />
        {isConfirming && (
          <ConfirmDialog
            title={t('run.discardTitle')}
            body={t('run.discardBody')}
            confirmLabel={t('run.discardConfirm')}
            onConfirm={() => setExitState('discarded')}
            onDismiss={() => setExitState('none')}
          />
        )}
      </Screen>
    );
  }

  return (
    <Screen
      header={titleBar}
      subheader={<RunControls recorder={recorder} phase={phase === 'saved' ? 'saving' : phase} />}
    >
      <RunBanners recorder={recorder} sensorIds={sensorIds} />
      <RefusalBanner permissionIds={listNeededPermissionIds(sensorIds, streamInfos)} />
      <MeasuringView recorder={recorder} />
      {isConfirming && (
        <ConfirmDialog
          title={t('run.stopTitle')}
          body={t('run.stopBody')}
          confirmLabel={t('run.stopConfirm')}
          dismissLabel={t('run.stopCancel')}
          onConfirm={confirmStop}
          onDismiss={() => setExitState('none')}
        />
      )}
    </Screen>
  );
}
