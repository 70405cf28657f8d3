import type { NetInfoState, default as NetInfoModule } from '@react-native-community/netinfo';
import type { Network, NetworkState } from '../network';

const stateOf = ({ isConnected, type, details }: NetInfoState): NetworkState => ({
  online: isConnected !== false,
  wifi: type === 'wifi' || (type !== 'cellular' && details?.isConnectionExpensive === false),
});

export function netInfoNetwork(netInfo: typeof NetInfoModule): Network {
  // Its probe would poll Google. This drops any listeners, so it comes first.
  netInfo.configure({ reachabilityShouldRun: () => false });
  return {
    getState: async () => stateOf(await netInfo.fetch()),
    onChange: (listener) => netInfo.addEventListener((state) => listener(stateOf(state))),
  };
}
