import type { FormFile } from "./formFile";

export async function appendFile(form: FormData, file: FormFile): Promise<void> {
    const bytes = await (await fetch(file.uri)).blob();
    form.append(file.field, new Blob([bytes], { type: file.type }), file.name);
}
