import { PAISE_PER_RUPEE, type Language, type Paise } from "@loan-account/core";

import { inEnglish } from "./english";
import { inHindi } from "./hindi";
import { inTamil } from "./tamil";

const SPELLERS = { en: inEnglish, hi: inHindi, ta: inTamil };

/** As on a cheque: in lakhs and crores, with any paise, and closed by "only". */
export function amountInWords(amount: Paise, language: Language): string {
    const paise = amount % PAISE_PER_RUPEE;
    return SPELLERS[language]((amount - paise) / PAISE_PER_RUPEE, paise);
}
