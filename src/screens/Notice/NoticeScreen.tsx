import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { Column } from '../../components/common/layout';
import { ListRow } from '../../components/common/ListRow';
import { Logo } from '../../components/common/Logo';
import { Screen } from '../../components/common/Screen';
import { Text } from '../../components/common/Text';
import { LanguagePicker } from '../../components/settings/LanguagePicker';
import { useSettingsStore } from '../../store/contexts';

export function NoticeScreen() {
  const { t } = useTranslation();
  const settingsStore = useSettingsStore();
  return (
    <Screen
      footer={
        <Button
          label={t('notice.accept')}
          onPress={() => settingsStore.setState({ disclaimerAccepted: true })}
        />
      }
    >
      <Content $gap={20}>
        <Logo size={64} />
        <Column $gap={12}>
          <Text variant="display" role="heading">
            {t('notice.title')}
          </Text>
          <Text color="mutedText">{t('notice.privacy')}</Text>
        </Column>
        <Card>
          <ListRow icon="triangle-exclamation" color="warning">
            <Text variant="heading" role="heading">
              {t('safety.title')}
            </Text>
          </ListRow>
          <Text color="mutedText">{t('safety.statement')}</Text>
        </Card>
        <Column $gap={12}>
          <Text variant="caption" color="mutedText">
            {t('settings.language')}
          </Text>
          <LanguagePicker isGrid />
        </Column>
      </Content>
    </Screen>
  );
}

const Content = styled(Column)`
  padding-top: 40px;
`;
