import { PHOTO_HEAD_BYTES } from "@loan-account/core";
import { Directory, File, Paths } from "expo-file-system";

export async function peekAtFile(uri: string): Promise<{ head: Uint8Array; size: number }> {
    const file = new File(uri);
    const handle = file.open();
    try {
        return { head: handle.readBytes(PHOTO_HEAD_BYTES), size: file.size };
    } finally {
        handle.close();
    }
}

export function wipePhotos(): void {
    for (const name of ["ImagePicker", "ImageManipulator"]) {
        const folder = new Directory(Paths.cache, name);
        if (folder.exists) folder.delete();
    }
}
