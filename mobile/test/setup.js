jest.mock("@react-native-async-storage/async-storage", () =>
    require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);

jest.mock(
    "react-native-safe-area-context",
    () => require("react-native-safe-area-context/jest/mock").default,
);

jest.mock("expo-network", () => {
    const online = { isConnected: true, isInternetReachable: true };
    return {
        useNetworkState: jest.fn(() => online),
        getNetworkStateAsync: jest.fn(async () => online),
        addNetworkStateListener: jest.fn(() => ({ remove() {} })),
    };
});

require("../src/i18n");
