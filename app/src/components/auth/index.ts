export { CodeField, isCode } from './components/CodeField';
export { NewPinFields } from './components/NewPinFields';
export { PinField } from './components/PinField';
export { ResendCode } from './components/ResendCode';
export { Welcome } from './components/Welcome';
export { useCreateProfile } from './hooks/useCreateProfile';
export {
  usePhoneAwaitingCode,
  useLastSentCode,
  useSendCode,
} from './hooks/useSendCode';
export { useVerifyCode } from './hooks/useVerifyCode';
