import type {
  CodeRequest,
  Overview,
  ProfileRequest,
  SignIn,
  User,
  VerifyRequest,
} from '@topup/contract';
import { callApi } from './client';

export const sendSignInCode = (phone: string) =>
  callApi({
    method: 'POST',
    path: '/auth/otp',
    body: { phone } satisfies CodeRequest,
  });

export const verifySignInCode = (body: VerifyRequest) =>
  callApi<SignIn>({ method: 'POST', path: '/auth/verify', body });

export const revokeSession = (token: string) =>
  callApi({ method: 'POST', path: '/auth/sign-out', token });

export const createProfile = (body: ProfileRequest) =>
  callApi<User>({ method: 'POST', path: '/me/profile', body });

export const fetchUser = () => callApi<User>({ path: '/me' });

export const fetchOverview = () => callApi<Overview>({ path: '/overview' });
