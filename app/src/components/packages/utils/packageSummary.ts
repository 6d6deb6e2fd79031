import { groupThousands } from '@topup/contract';
import type { CallPackage, Language } from '@topup/contract';
import { packageStrings } from '../../../strings/packages';

/** "200 min same network, 50 SMS, 7 days". What the package lacks is left out. */
export function packageSummary(held: CallPackage, language: Language): string {
  const strings = packageStrings[language];
  const figure = (count: number) => groupThousands(count, language);
  return [
    held.sameNetworkMinutes &&
      strings.sameNetworkMinutes(figure(held.sameNetworkMinutes)),
    held.allNetworkMinutes &&
      strings.allNetworkMinutes(figure(held.allNetworkMinutes)),
    held.smsCount && `${figure(held.smsCount)} ${strings.sms}`,
    held.validityDays && strings.days(held.validityDays),
  ]
    .filter(Boolean)
    .join(', ');
}
