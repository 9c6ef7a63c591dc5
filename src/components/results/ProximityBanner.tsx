import { useTranslation } from 'react-i18next';
import { useServices } from '../../store/contexts';
import { Banner } from '../common/Banner';

/** iOS turns the screen off whenever its proximity sensor is monitored and covered. */
export function ProximityBanner() {
  const { t } = useTranslation();
  const { platform } = useServices().deviceInfo;
  return platform === 'ios' && <Banner message={t('liveView.proximityBlanksScreen')} />;
}
