import AsyncStorage from "@react-native-async-storage/async-storage";

export interface Disk {
    readAll(prefix: string): Promise<readonly (readonly [string, string | null])[]>;
    write(key: string, text: string): Promise<void>;
    remove(keys: string[]): Promise<void>;
}

export const disk: Disk = {
    async readAll(prefix) {
        const keys = await AsyncStorage.getAllKeys();
        return AsyncStorage.multiGet(keys.filter((key) => key.startsWith(prefix)));
    },
    write: (key, text) => AsyncStorage.setItem(key, text),
    remove: (keys) => AsyncStorage.multiRemove(keys),
};
