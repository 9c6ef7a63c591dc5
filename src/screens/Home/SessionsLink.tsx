import { TouchableCard } from '../../components/common/Card';
import { ListRow } from '../../components/common/ListRow';
import { Text } from '../../components/common/Text';
import { useSessionList } from '../../hooks/sessionQueries';
import { useLocale } from '../../hooks/useLocale';
import { formatDateTime } from '../../i18n/time';
import { useServices } from '../../store/contexts';

export function SessionsLink({ onPress }: { onPress(): void }) {
  const locale = useLocale();
  const { t, formatNumber } = locale;
  const { clock } = useServices();
  const { data: sessions, isError } = useSessionList();

  function describeSessions(): string {
    if (!sessions) {
      return t(isError ? 'sessionList.errorTitle' : 'common.loading');
    }
    const [latestSession] = sessions;
    if (!latestSession) {
      return t('home.noSessions');
    }
    const time = formatDateTime(latestSession.startedAt, clock.getWallTimeMs(), locale);
    return t('home.sessionSummary', { value: formatNumber(sessions.length), time });
  }

  return (
    <TouchableCard onPress={onPress}>
      <ListRow icon="clock-rotate-left" hasChevron>
        <Text variant="heading">{t('sessionList.title')}</Text>
        <Text variant="caption" color="mutedText">
          {describeSessions()}
        </Text>
      </ListRow>
    </TouchableCard>
  );
}
