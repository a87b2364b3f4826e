import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from "expo-local-authentication";

/** Whether the phone has a PIN, a pattern or biometrics. */
export function hasScreenLock(): Promise<boolean> {
    return getEnrolledLevelAsync().then(
        (level) => level !== SecurityLevel.NONE,
        () => false,
    );
}

export function passScreenLock(promptMessage: string): Promise<boolean> {
    return authenticateAsync({ promptMessage }).then(
        (result) => result.success,
        () => false,
    );
}
