import { Share } from "react-native";

export type ShareText = (message: string) => Promise<"shared" | "copied">;

export const shareText: ShareText = async (message) => {
    await Share.share({ message });
    return "shared";
};
