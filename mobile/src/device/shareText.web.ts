import { Share } from "react-native";

import type { ShareText } from "./shareText";

/** Most desktop browsers have no share sheet, so there the message is copied. */
export const shareText: ShareText = async (message) => {
    if (typeof navigator.share !== "function") {
        await navigator.clipboard.writeText(message);
        return "copied";
    }
    await Share.share({ message }).catch((error: Error) => {
        // The customer closed the sheet.
        if (error.name !== "AbortError") throw error;
    });
    return "shared";
};
