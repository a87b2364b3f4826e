import { escapeHtml } from "./escapeHtml";

test("markup and quotes become text, and other scripts are left alone", () => {
    expect(escapeHtml(`<b a="1">D'Souza & राम</b>`)).toBe(
        "&#60;b a=&#34;1&#34;&#62;D&#39;Souza &#38; राम&#60;/b&#62;",
    );
});
