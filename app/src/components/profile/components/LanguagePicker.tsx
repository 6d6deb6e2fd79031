import { useLanguage } from '../../../hooks/useLanguage';
import { usePreference } from '../../../hooks/usePreference';
import { useStrings } from '../../../hooks/useStrings';
import { profileStrings } from '../../../strings/profile';
import { Segmented } from '../../common';

/** Each in its own words, so that it can be found from the other. */
const LANGUAGES = [
  { value: 'id', label: 'Indonesia' },
  { value: 'en', label: 'English' },
] as const;

export function LanguagePicker() {
  const strings = useStrings(profileStrings);
  const [, chooseLanguage] = usePreference('chosenLanguage');
  return (
    <Segmented
      label={strings.language}
      options={LANGUAGES}
      value={useLanguage()}
      onChange={chooseLanguage}
    />
  );
}
