export { NewPinFields, parsePin } from './components/NewPinFields';
export type { ProfileForm } from './components/NewPinFields';
export { ResendCode } from './components/ResendCode';
export { SandboxCode } from './components/SandboxCode';
export { Welcome } from './components/Welcome';
export { useCreateProfile } from './hooks/useCreateProfile';
export { useSendCode } from './hooks/useSendCode';
export { useVerifyCode } from './hooks/useVerifyCode';
