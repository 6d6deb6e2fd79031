export { CodeField, isCode } from './components/CodeField';
export { NewPinFields } from './components/NewPinFields';
export { PinField } from './components/PinField';
export { ResendCode } from './components/ResendCode';
export { SandboxCode } from './components/SandboxCode';
export { Welcome } from './components/Welcome';
export { useCreateProfile } from './hooks/useCreateProfile';
export { forgetSentCode, useSendCode } from './hooks/useSendCode';
export { useVerifyCode } from './hooks/useVerifyCode';
