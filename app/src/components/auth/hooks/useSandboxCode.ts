import { useResource } from '../../../hooks/useResource';
import { fetchSandboxCode } from '../../../services/api/sandbox';
import { useIsSandbox } from '../../../stores/connection';
import { useLastSentCode } from './useSendCode';

/** The code last sent from this phone. Always undefined in live mode. */
export function useSandboxCode(): string | undefined {
  const isSandbox = useIsSandbox();
  const sent = useLastSentCode();
  const { data } = useResource(
    isSandbox && sent
      ? {
          key: `sandbox-code:${sent.phone}:${sent.canResendAt}`,
          load: () => fetchSandboxCode(sent.phone),
        }
      : null
  );
  return data?.code;
}
