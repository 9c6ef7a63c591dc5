import { useTranslation } from 'react-i18next';
import { Inset, TitledCard } from '../../components/common/Card';
import { Icon } from '../../components/common/Icon';
import { FlexColumn, Row } from '../../components/common/layout';
import { Logo } from '../../components/common/Logo';
import { Text } from '../../components/common/Text';
import { useServices } from '../../store/contexts';

const TOPICS = [
  {
    icon: 'triangle-exclamation',
    color: 'warning',
    titleKey: 'safety.title',
    bodyKey: 'safety.statement',
  },
  {
    icon: 'lock',
    color: 'accent',
    titleKey: 'settings.privacyTitle',
    bodyKey: 'settings.privacyBody',
  },
  { icon: 'map', color: 'info', titleKey: 'settings.mapTitle', bodyKey: 'settings.mapBody' },
] as const;

export function AboutCard() {
  const { t } = useTranslation();
  const { appVersion } = useServices().deviceInfo;
  return (
    <TitledCard title={t('settings.about')}>
      <Row $gap={12} accessible>
        <Logo size={44} />
        <FlexColumn>
          <Text variant="heading">{t('app.name')}</Text>
          <Text variant="caption" color="mutedText">
            {t('settings.version', { version: appVersion })}
          </Text>
        </FlexColumn>
      </Row>
      {TOPICS.map(({ icon, color, titleKey, bodyKey }) => (
        <Inset key={titleKey} $gap={4}>
          <Row $gap={8}>
            <Icon name={icon} color={color} size={13} />
            <Text variant="label" role="heading">
              {t(titleKey)}
            </Text>
          </Row>
          <Text color="mutedText">{t(bodyKey)}</Text>
        </Inset>
      ))}
    </TitledCard>
  );
}
