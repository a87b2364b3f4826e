import { speller, wordList } from "./scales";

const small = wordList(`
    zero one two three four five six seven eight nine
    ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen`);
const tens = wordList("zero ten twenty thirty forty fifty sixty seventy eighty ninety");

function belowHundred(number: number): string {
    if (number < 20) return small(number);
    return tens(Math.floor(number / 10)) + (number % 10 ? `-${small(number % 10)}` : "");
}

const spell = speller(belowHundred, {
    crore: "crore",
    lakh: "lakh",
    thousand: "thousand",
    hundred: "hundred",
});

export function inEnglish(rupees: number, paise: number): string {
    const words = [
        (rupees || !paise) && `${spell(rupees)} ${rupees === 1 ? "rupee" : "rupees"}`,
        paise && `${spell(paise)} ${paise === 1 ? "paisa" : "paise"}`,
    ]
        .filter(Boolean)
        .join(" and ");
    return `${words.charAt(0).toUpperCase()}${words.slice(1)} only`;
}
