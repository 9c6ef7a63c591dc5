import { useSettingsAction } from '../../hooks/sensorAccess';
import { useLocale } from '../../hooks/useLocale';
import { formatPermissionNames } from '../../i18n/sensorText';
import type { PermissionId } from '../../types/services';
import { Banner } from '../common/Banner';

export function RefusalBanner({ permissionIds }: { permissionIds: readonly PermissionId[] }) {
  const locale = useLocale();
  const settingsAction = useSettingsAction();
  if (permissionIds.length === 0) {
    return null;
  }
  const permissions = formatPermissionNames(permissionIds, locale);
  return (
    <Banner
      tone="warning"
      icon="lock"
      message={locale.t('situationDetail.permissionRefused', { permissions })}
      action={settingsAction}
    />
  );
}
