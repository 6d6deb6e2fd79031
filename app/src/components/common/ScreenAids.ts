import type { Deposit } from '@topup/contract';
import { createContext } from 'react';
import type { ComponentType } from 'react';

export interface CodeAidProps {
  onUse: (code: string) => void;
}

export interface PaymentAidProps {
  deposit: Deposit;
}

/** Where a build that wraps the app can stand in for an SMS or a bank. A release has none. */
export const ScreenAids = createContext<{
  CodeAid?: ComponentType<CodeAidProps>;
  PaymentAid?: ComponentType<PaymentAidProps>;
}>({});
