import { embeddedTemplate } from "./databases";

export async function setup() {
    await embeddedTemplate();
}
