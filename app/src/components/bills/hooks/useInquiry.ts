import type { BillInquiry, InquiryRequest } from '@topup/contract';
import { useAction } from '../../../hooks/useAction';
import { useResource } from '../../../hooks/useResource';
import { createInquiry, fetchInquiry } from '../../../services/api/bills';
import { setResource } from '../../../stores/resources';
import type { Resource } from '../../../stores/resources';

function inquiryResource(id: string): Resource<BillInquiry> {
  return { key: `inquiry:${id}`, load: () => fetchInquiry(id) };
}

export function useInquiry(id: string | undefined) {
  return useResource(id ? inquiryResource(id) : null);
}

export function useMakeInquiry(onMade: (inquiry: BillInquiry) => void) {
  return useAction(async (request: InquiryRequest) => {
    const inquiry = await createInquiry(request);
    setResource(inquiryResource(inquiry.id), inquiry);
    onMade(inquiry);
  });
}
