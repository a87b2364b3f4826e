import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from "expo-network";

import { observable, useObserved } from "../utils/observable";

export const online = observable(true);

function note(state: NetworkState) {
    // Unknown counts as online: a request then finds out.
    online.set(state.isConnected !== false && state.isInternetReachable !== false);
}

export function checkNetwork(): Promise<void> {
    return getNetworkStateAsync().then(note, () => online.set(true));
}

export function watchNetwork(): () => void {
    const subscription = addNetworkStateListener(note);
    return () => subscription.remove();
}

export function useOnline(): boolean {
    return useObserved(online);
}
