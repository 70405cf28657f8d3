import type { Unsubscribe } from '../types/subscription';

export interface NetworkState {
  online: boolean;
  wifi: boolean;
}

export interface Network {
  getState(): Promise<NetworkState>;
  onChange(listener: (state: NetworkState) => void): Unsubscribe;
}
