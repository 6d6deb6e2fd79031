import { useStrings } from '../../../hooks/useStrings';
import { changePreferences, useLanguage } from '../../../stores/preferences';
import { profileStrings } from '../../../strings/profile';
import { Segmented } from '../../common';

/** Each in its own words, so that it can be found from the other. */
const LANGUAGES = [
  { value: 'id', label: 'Indonesia' },
  { value: 'en', label: 'English' },
] as const;

export function LanguagePicker() {
  const strings = useStrings(profileStrings);
  return (
    <Segmented
      label={strings.language}
      options={LANGUAGES}
      value={useLanguage()}
      onChange={(chosenLanguage) => changePreferences({ chosenLanguage })}
    />
  );
}
