export { ActivationPicker } from './components/ActivationPicker';
export { BatchSerials } from './components/BatchSerials';
export { RetryFailed } from './components/RetryFailed';
export { SerialEntryForm } from './components/SerialEntryForm';
export { useBatch } from './hooks/useBatch';
