import NetInfo from '@react-native-community/netinfo';

export function createNetwork() {
    // Without this, NetInfo polls a Google address to test reachability.
    NetInfo.configure({ reachabilityShouldRun: () => false });

    return {
        // NetInfo reports null while the state is unknown; the request itself then decides.
        isConnected: async () => (await NetInfo.fetch()).isConnected !== false,
    };
}
