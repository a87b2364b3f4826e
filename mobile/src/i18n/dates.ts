import { INDIA_OFFSET_MS } from "@loan-account/core";

import { useLanguage } from ".";
import type { Language } from "./languages";

// Hermes takes Intl data from the phone, where Hindi and Tamil may be missing, so we carry our own.
const CALENDARS = {
    en: {
        months: "January February March April May June July August September October November December",
        shortMonths: "Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec",
        clock: (time: string, hour: number) => `${time} ${hour < 12 ? "am" : "pm"}`,
    },
    hi: {
        months: "जनवरी फ़रवरी मार्च अप्रैल मई जून जुलाई अगस्त सितंबर अक्टूबर नवंबर दिसंबर",
        shortMonths: "जन॰ फ़र॰ मार्च अप्रैल मई जून जुल॰ अग॰ सित॰ अक्टू॰ नव॰ दिस॰",
        clock: (time: string, hour: number) =>
            `${partOfDay(hour, ["सुबह", "दोपहर", "शाम", "रात"])} ${time}`,
    },
    ta: {
        months: "ஜனவரி பிப்ரவரி மார்ச் ஏப்ரல் மே ஜூன் ஜூலை ஆகஸ்ட் செப்டம்பர் அக்டோபர் நவம்பர் டிசம்பர்",
        shortMonths: "ஜன. பிப். மார். ஏப். மே ஜூன் ஜூலை ஆக. செப். அக். நவ. டிச.",
        clock: (time: string, hour: number) =>
            `${partOfDay(hour, ["காலை", "மதியம்", "மாலை", "இரவு"])} ${time}`,
    },
};

function partOfDay(hour: number, [morning, afternoon, evening, night]: string[]) {
    if (hour < 4 || hour >= 20) return night;
    if (hour < 12) return morning;
    return hour < 16 ? afternoon : evening;
}

/** A day (`2026-12-05`), or an instant as an ISO string or in milliseconds. */
type When = string | number;

/** A date whose UTC fields read as India's wall clock. A bare day parses as UTC and stays itself. */
function inIndia(when: When): Date {
    return new Date(new Date(when).getTime() + INDIA_OFFSET_MS);
}

function formatsFor(language: Language) {
    const calendar = CALENDARS[language];
    const months = calendar.months.split(" ");
    const shortMonths = calendar.shortMonths.split(" ");

    const format = (names: string[], parts: { day?: true; year?: true }) => (when: When) => {
        const date = inIndia(when);
        return [
            parts.day && date.getUTCDate(),
            names[date.getUTCMonth()],
            parts.year && date.getUTCFullYear(),
        ]
            .filter(Boolean)
            .join(" ");
    };
    const short = format(shortMonths, { day: true, year: true });
    const time = (when: When) => {
        const date = inIndia(when);
        const hour = date.getUTCHours();
        const minutes = String(date.getUTCMinutes()).padStart(2, "0");
        return calendar.clock(`${hour % 12 || 12}:${minutes}`, hour);
    };

    return {
        /** 5 December 2026 */
        long: format(months, { day: true, year: true }),
        /** 5 Dec 2026 */
        short,
        /** 5 December */
        dayMonth: format(months, { day: true }),
        /** 5 Dec */
        shortDayMonth: format(shortMonths, { day: true }),
        /** December 2026. Also takes `2026-12`. */
        monthYear: format(months, { year: true }),
        /** Dec 2026 */
        shortMonthYear: format(shortMonths, { year: true }),
        /** 2:05 pm */
        time,
        /** 5 Dec 2026, 2:05 pm */
        dateTime: (when: When) => `${short(when)}, ${time(when)}`,
    };
}

export type DateFormats = ReturnType<typeof formatsFor>;

/** Every format takes a day or an instant, and shows an instant in India's time. */
export const dateFormats: Record<Language, DateFormats> = {
    en: formatsFor("en"),
    hi: formatsFor("hi"),
    ta: formatsFor("ta"),
};

export function useDates(): DateFormats {
    return dateFormats[useLanguage()];
}
