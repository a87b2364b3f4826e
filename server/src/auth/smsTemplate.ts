import { html } from "@loan-account/core";

const PLACEHOLDER = /\{\{(.*?)\}\}/g;
const UNICODE_CHOICE = /^unicode\?([^:]*):([^:]*)$/;

export type Escape = (value: string) => string;

export const asIs: Escape = (value) => value;

/** By the body's format: its content type, and how a value is written inside it. */
export const BODY_FORMATS = {
    json: {
        contentType: "application/json",
        escape: (value) => JSON.stringify(value).slice(1, -1),
    },
    form: { contentType: "application/x-www-form-urlencoded", escape: encodeURIComponent },
    xml: {
        contentType: "application/xml; charset=utf-8",
        escape: (value) => html`${value}`.markup,
    },
} satisfies Record<string, { contentType: string; escape: Escape }>;

/**
 * Fills `{{name}}` from `values`, in one pass so that a value is never read as a template.
 * `{{unicode?A:B}}` is A when the message needs Unicode, and B when it does not.
 */
export function fillTemplate(
    template: string,
    values: Record<string, string>,
    escape: Escape,
    unicode = false,
): string {
    return template.replace(PLACEHOLDER, (_whole, name: string) => {
        const choice = UNICODE_CHOICE.exec(name);
        return choice ? choice[unicode ? 1 : 2]! : escape(values[name] ?? "");
    });
}

export function placeholdersIn(template: string): string[] {
    return [...template.matchAll(PLACEHOLDER)].map(([, name]) =>
        UNICODE_CHOICE.test(name!) ? "unicode?A:B" : name!,
    );
}
