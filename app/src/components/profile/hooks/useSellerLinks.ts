import type { Catalogue } from '@topup/contract';
import { useState } from 'react';
import { Linking } from 'react-native';
import { useLanguage } from '../../../hooks/useLanguage';
import { apiAddress } from '../../../services/apiAddress';
import { profileStrings } from '../../../strings/profile';

export function useSellerLinks({ site }: Catalogue) {
  const language = useLanguage();
  const [hasFailed, setHasFailed] = useState(false);
  const priceList = {
    label: profileStrings[language].priceList,
    url: `${apiAddress}/prices?lang=${language}`,
  };
  return {
    links: [...(site?.links ?? []), priceList],
    hasFailed,
    open(url: string) {
      setHasFailed(false);
      Linking.openURL(url).catch(() => setHasFailed(true));
    },
  };
}
