import { Directory, File, Paths } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";

import { safeFileName, type FileSharing } from "./shareFile.types";

const A4_POINTS = { width: 595, height: 842 };

const sharedFolder = () => new Directory(Paths.cache, "shared");

// The file outlives the share sheet, because the receiving app may read it later.
function emptyPlaceFor(name: string): File {
    const folder = sharedFolder();
    folder.create({ idempotent: true });
    const file = new File(folder, safeFileName(name));
    if (file.exists) file.delete();
    return file;
}

export const shareTextFile: FileSharing["shareTextFile"] = async ({ name, text, mimeType }) => {
    const file = emptyPlaceFor(name);
    file.create();
    file.write(text);
    await shareAsync(file.uri, { mimeType });
};

export const sharePdf: FileSharing["sharePdf"] = async ({ name, html }) => {
    const printed = await printToFileAsync({ html, ...A4_POINTS });
    const file = emptyPlaceFor(name);
    await new File(printed.uri).move(file);
    await shareAsync(file.uri, { mimeType: "application/pdf", UTI: "com.adobe.pdf" });
};

export const wipeSharedFiles: FileSharing["wipeSharedFiles"] = async () => {
    // expo-print writes to "Print", where a PDF stays if the app was killed before moving it.
    for (const folder of [sharedFolder(), new Directory(Paths.cache, "Print")]) {
        if (folder.exists) folder.delete();
    }
};
