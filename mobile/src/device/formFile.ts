export interface FormFile {
    /** The multipart field's name. */
    field: string;
    uri: string;
    name: string;
    type: string;
}

export async function appendFile(form: FormData, { field, ...file }: FormFile): Promise<void> {
    // React Native's FormData streams a file from its address; the DOM's types do not know that.
    form.append(field, file as unknown as Blob);
}
