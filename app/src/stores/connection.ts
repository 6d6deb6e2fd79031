import type { Mode } from '@topup/contract';
import { AppState } from 'react-native';
import type { AppStateStatus } from 'react-native';
import { create } from 'zustand';
import { fetchHealth } from '../services/api/health';
import { watchNetwork } from '../services/network';
import { deviceStorage } from '../services/storage';

interface Connection {
  isOffline: boolean;
  isInForeground: boolean;
  mode: Mode | null;
  /** False until the server has been asked in this run. */
  isModeCurrent: boolean;
}

const MODE_KEY = 'mode';

export const useConnection = create<Connection>(() => ({
  isOffline: false,
  isInForeground: true,
  mode: null,
  isModeCurrent: false,
}));

export function watchConnection(): () => void {
  const stopWatchingNetwork = watchNetwork((isOffline) =>
    useConnection.setState({ isOffline })
  );
  const noteAppState = (state: AppStateStatus) =>
    useConnection.setState({ isInForeground: state !== 'background' });
  // A new Activity is in front before the screens are there to hear of it.
  noteAppState(AppState.currentState);
  const appState = AppState.addEventListener('change', noteAppState);
  return () => {
    stopWatchingNetwork();
    appState.remove();
  };
}

/** Calls back on a reconnect and on a return from the background. */
export function onResume(listener: () => void): () => void {
  return useConnection.subscribe((now, before) => {
    if (
      (before.isOffline && !now.isOffline) ||
      (!before.isInForeground && now.isInForeground)
    ) {
      listener();
    }
  });
}

export async function restoreMode(): Promise<void> {
  const mode = await deviceStorage.read<Mode>(MODE_KEY);
  useConnection.setState((state) => ({ mode: state.mode ?? mode ?? null }));
}

export async function refreshMode(): Promise<void> {
  const { mode } = await fetchHealth();
  useConnection.setState({ mode, isModeCurrent: true });
  deviceStorage.keep(MODE_KEY, mode);
}
