import type {
  Deletion,
  DeletionRequest,
  PinChangeRequest,
  PinResetRequest,
  User,
} from '@topup/contract';
import { callApi } from './client';

export const changePin = (body: PinChangeRequest) =>
  callApi<User>({ method: 'POST', path: '/me/pin', body });

export const requestPinReset = () =>
  callApi<User>({ method: 'POST', path: '/me/pin-reset' });

export const completePinReset = (body: PinResetRequest) =>
  callApi<User>({ method: 'POST', path: '/me/pin-reset/complete', body });

export const deleteAccount = (body: DeletionRequest) =>
  callApi<Deletion>({ method: 'DELETE', path: '/me', body });
