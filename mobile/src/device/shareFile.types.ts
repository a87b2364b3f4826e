/** What `shareFile.ts` and `shareFile.web.ts` both provide. Each call rejects when it fails. */
export interface FileSharing {
    /** `name` includes the extension. A phone opens the share sheet; a browser downloads. */
    shareTextFile(file: { name: string; text: string; mimeType: string }): Promise<void>;
    /** `name` includes `.pdf`. A phone shares a PDF; a browser opens its print dialog. */
    sharePdf(file: { name: string; html: string }): Promise<void>;
    /** Deletes every file that the two above left on the device. */
    wipeSharedFiles(): Promise<void>;
}

/** Names hold account and receipt numbers, which may contain a slash. */
export function safeFileName(name: string): string {
    return name.replace(/[^\w.-]+/g, "-").replace(/^\.+/, "");
}
