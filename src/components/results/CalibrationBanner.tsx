import { useTranslation } from 'react-i18next';
import { Banner } from '../common/Banner';

export function CalibrationBanner() {
  const { t } = useTranslation();
  return (
    <Banner
      tone="warning"
      icon="infinity"
      message={t('warmUp.calibration')}
      detail={t('nextSteps.calibrate')}
    />
  );
}
