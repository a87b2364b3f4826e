import { OTP_LENGTH, plainDigits } from "@loan-account/core";

const WHOLE_CODE = new RegExp(`(?:^|\\D)(\\d{${OTP_LENGTH}})(?!\\d)`);

/** The code after an edit: typed digit by digit, autofilled, or pasted alone or with its SMS. */
export function typedCode(before: string, text: string): string {
    const plain = plainDigits(text);
    const digitsOf = (part: string) => part.replace(/\D/g, "");
    // A paste lands after whatever had been typed, and replaces it.
    const added = plain.startsWith(before) ? plain.slice(before.length) : plain;
    const whole = WHOLE_CODE.exec(added)?.[1] ?? WHOLE_CODE.exec(plain)?.[1];
    if (digitsOf(added).length === OTP_LENGTH) return digitsOf(added);
    return whole ?? digitsOf(plain).slice(0, OTP_LENGTH);
}
