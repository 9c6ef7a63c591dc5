import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { Banner } from '../../components/common/Banner';
import { Button, GrowingButton, IconButton } from '../../components/common/Button';
import { FlexColumn, Row } from '../../components/common/layout';
import { Text } from '../../components/common/Text';
import type { SessionRecord } from '../../types/sessions';
import { useExport } from './useExport';

export function SessionActions({ record, onDelete }: { record: SessionRecord; onDelete(): void }) {
  const { t } = useTranslation();
  const { progressPct, hasFailed, startExport, cancelExport } = useExport(record);

  if (progressPct !== null) {
    const progressLabel = t('export.progress', { percent: progressPct });
    return (
      <Row $gap={16}>
        <FlexColumn $gap={8} accessible role="progressbar" aria-label={progressLabel}>
          <Text variant="label">{progressLabel}</Text>
          <ProgressTrack>
            <ProgressFill style={{ width: `${progressPct}%` }} />
          </ProgressTrack>
        </FlexColumn>
        <Button variant="secondary" label={t('actions.cancel')} onPress={cancelExport} />
      </Row>
    );
  }
  return (
    <>
      {hasFailed && <Banner tone="error" message={t('export.failed')} />}
      <Row $gap={12}>
        <IconButton
          icon="trash"
          color="danger"
          isLarge
          label={t('session.deleteAction')}
          onPress={onDelete}
        />
        <GrowingButton icon="file-export" label={t('export.action')} onPress={startExport} />
      </Row>
    </>
  );
}

const ProgressTrack = styled.View`
  height: 8px;
  overflow: hidden;
  border-radius: 4px;
  background-color: ${({ theme }) => theme.colors.outline};
`;

const ProgressFill = styled(ProgressTrack)`
  background-color: ${({ theme }) => theme.colors.accent};
`;
