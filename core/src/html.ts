/** Markup that is safe to put in a page. Only `html` makes it. */
export interface Html {
    readonly markup: string;
}

type Filling = string | number | null | undefined | false | Html | readonly Filling[];

/** A template whose values stay text, unless they are themselves made by `html`. */
export function html(parts: TemplateStringsArray, ...fillings: Filling[]): Html {
    return {
        markup: parts.reduce((page, part, index) => page + render(fillings[index - 1]) + part),
    };
}

function render(filling: Filling): string {
    if (filling === null || filling === undefined || filling === false) return "";
    if (typeof filling !== "object") {
        return String(filling).replace(/[&<>"']/g, (mark) => `&#${mark.charCodeAt(0)};`);
    }
    return "markup" in filling ? filling.markup : filling.map(render).join("");
}
