import type { MultipartFile } from "@fastify/multipart";
import {
    judgePhoto,
    MAX_PHOTO_BYTES,
    MAX_PHOTOS,
    PROBLEMS,
    type PhotoType,
    type ProblemCode,
} from "@loan-account/core";
import type { FastifyRequest } from "fastify";
import { ApiError, refusal } from "../http/errors";

export interface Photo {
    contentType: PhotoType;
    content: Buffer;
}

// One more byte and one more file than are allowed, so that the refusal can name the photo.
export const UPLOAD_LIMITS = {
    fileSize: MAX_PHOTO_BYTES + 1,
    files: MAX_PHOTOS + 1,
    fields: 10,
    fieldSize: 16 * 1024,
};

/** Reads a multipart form, and stops at the first photo that cannot be kept. */
export async function readUpload(request: FastifyRequest) {
    const fields: Record<string, unknown> = {};
    const photos: Photo[] = [];
    try {
        for await (const part of request.parts()) {
            if (part.type === "file") photos.push(await readPhoto(part, photos.length));
            else if (part.valueTruncated) throw refusal(part.fieldname, "tooLong");
            else fields[part.fieldname] = part.value;
        }
    } catch (error) {
        // A phone reads the reply only once it has sent everything, so the rest is thrown away.
        request.raw.unpipe().resume();
        if (error instanceof Error && "statusCode" in error) throw error;
        throw new ApiError(400, "badRequest", { message: "The multipart form is malformed." });
    }
    return { fields, photos };
}

async function readPhoto({ file, filename }: MultipartFile, index: number): Promise<Photo> {
    const refuse = (code: ProblemCode) =>
        refusal(`attachments.${index}`, code, {
            message: `${filename || `Photo ${index + 1}`}: ${PROBLEMS[code]}`,
        });
    if (index >= MAX_PHOTOS) throw refuse("tooManyAttachments");

    const chunks: Buffer[] = [];
    let size = 0;
    for await (const chunk of file as AsyncIterable<Buffer>) {
        chunks.push(chunk);
        size += chunk.length;
        if (size > MAX_PHOTO_BYTES) break;
    }
    const content = Buffer.concat(chunks);
    const verdict = judgePhoto(content, size);
    if ("problem" in verdict) throw refuse(verdict.problem);
    return { contentType: verdict.type, content };
}
