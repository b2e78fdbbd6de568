import { create } from 'zustand';

export const useConnection = create(() => ({
  /** The device has a network. */
  connected: true,
  /** The last call reached the server. */
  reachable: true,
}));

export const isOnline = ({ connected, reachable } = useConnection.getState()): boolean =>
  connected && reachable;

export const useOnline = (): boolean => useConnection(isOnline);
