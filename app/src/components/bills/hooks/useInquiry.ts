import type { BillInquiry, InquiryRequest } from '@topup/contract';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useLatest } from '../../../hooks/useLatest';
import { useResource } from '../../../hooks/useResource';
import type { ApiError } from '../../../services/api/ApiError';
import { createInquiry, fetchInquiry } from '../../../services/api/bills';
import { toApiError } from '../../../services/api/toApiError';
import { setResource } from '../../../stores/resources';
import type { Resource } from '../../../stores/resources';

function inquiryResource(id: string): Resource<BillInquiry> {
  return { key: `inquiry:${id}`, load: () => fetchInquiry(id) };
}

export function useInquiry(id: string | undefined) {
  return useResource(id ? inquiryResource(id) : null);
}

interface Asking {
  isRunning?: boolean;
  /** The server says that the biller has yet to answer. */
  isSlow?: boolean;
  error?: ApiError;
}

/** One question at a time. It can take a minute, so it can be abandoned for another. */
export function useMakeInquiry(onMade: (inquiry: BillInquiry) => void) {
  const latestOnMade = useLatest(onMade);
  const [asking, setAsking] = useState<Asking>({});
  const question = useRef<symbol>(undefined);

  const end = useCallback((error?: ApiError) => {
    question.current = undefined;
    setAsking({ error });
  }, []);
  const abandon = useCallback(() => end(), [end]);
  useEffect(() => abandon, [abandon]);

  const run = useCallback(
    async (request: InquiryRequest) => {
      if (question.current) return;
      const mine = Symbol();
      const isWanted = () => question.current === mine;
      question.current = mine;
      setAsking({ isRunning: true });
      try {
        const inquiry = await createInquiry(request, () => {
          if (isWanted()) setAsking({ isRunning: true, isSlow: true });
          return isWanted();
        });
        if (!isWanted()) return;
        setResource(inquiryResource(inquiry.id), inquiry);
        latestOnMade.current(inquiry);
        end();
      } catch (caught) {
        const error = toApiError(caught);
        if (isWanted()) end(error);
      }
    },
    [end, latestOnMade]
  );

  return { ...asking, run, abandon };
}
