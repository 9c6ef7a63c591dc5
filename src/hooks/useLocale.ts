import { getLocale, type Locale } from '../i18n/locale';
import { useSetting } from '../store/contexts';

/** For a component that formats numbers or dates. One that only shows text uses `useTranslation`. */
export function useLocale(): Locale {
  return getLocale(useSetting('language'));
}
