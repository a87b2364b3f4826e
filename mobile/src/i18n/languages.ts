import { LANGUAGES, type Language } from "@loan-account/core";

export { LANGUAGES, type Language };

/** Each in its own script, so that anyone can find theirs. */
export const LANGUAGE_NAMES: Record<Language, string> = {
    en: "English",
    hi: "हिन्दी",
    ta: "தமிழ்",
};

export function asLanguage(code: string | null | undefined): Language | undefined {
    return LANGUAGES.find((language) => language === code);
}
