import {useTranslation} from 'react-i18next';
import {chooseLocale, useLocale} from '#/hooks/language';
import {Chips} from './Chips';

// Each language is named in itself, so it can be found from the other.
const LANGUAGES = [
  {value: 'ar', label: 'العربية'},
  {value: 'en', label: 'English'},
] as const;

export function LanguageSwitch() {
  const {t} = useTranslation('profile');
  return (
    <Chips
      label={t('language')}
      options={LANGUAGES}
      value={useLocale()}
      onChange={chooseLocale}
    />
  );
}
