import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/common/Screen';
import { ErrorView } from '../../components/common/StatusView';

export function UnexpectedErrorScreen({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  return (
    <Screen>
      <ErrorView
        title={t('launch.unexpectedErrorTitle')}
        body={t('launch.unexpectedErrorBody')}
        onRetry={resetErrorBoundary}
      />
    </Screen>
  );
}
