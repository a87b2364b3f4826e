import {
    firstName,
    formatMobile,
    html,
    PRODUCTS,
    type Language,
    type Lender,
    type Referral,
} from "@loan-account/core";
import type { TFunction } from "i18next";

import { gradients, lightTheme } from "../../theme/theme";

export interface Invitation {
    /** In the invitation's language, which need not be the app's. */
    t: TFunction;
    language: Language;
    lender: Lender;
    sender: string;
    /** Left out for an invitation to nobody in particular. */
    referral?: Referral;
}

function wordsOf({ t, lender, sender, referral }: Invitation) {
    const names = { lender: lender.name, sender };
    return {
        greeting: referral
            ? t("referrals.message.helloNamed", { name: firstName(referral.name) })
            : t("referrals.message.hello"),
        pitch: t(referral ? "referrals.message.referred" : "referrals.message.general", names),
        signIn: referral
            ? t("referrals.message.signInWith", { mobile: formatMobile(referral.mobile) })
            : t("referrals.message.signIn"),
        quote: referral && t("referrals.message.quote", { reference: referral.reference }),
    };
}

export function invitationText(invitation: Invitation): string {
    const { t, lender, referral } = invitation;
    const { greeting, pitch, signIn, quote } = wordsOf(invitation);
    // The link has a line to itself, so that no full stop or danda is read as part of it.
    const link = `${t("referrals.message.getApp")}\n${lender.appLink}`;
    return [`${greeting} ${pitch}`, link, ...(referral ? [`${signIn} ${quote}`] : [])].join("\n\n");
}

/** One page, whether the paper is A4 or Letter. */
export function invitationCard(invitation: Invitation): string {
    const { t, language, lender, referral } = invitation;
    const { greeting, pitch, signIn, quote } = wordsOf(invitation);
    const { colors, tones } = lightTheme;
    const products = PRODUCTS.map(
        (product) =>
            html`<li class="${product === referral?.product && "chosen"}">
                ${t(`common.products.${product}`)}
            </li>`,
    );
    return html`<!doctype html>
        <html lang="${language}">
            <head>
                <meta charset="utf-8" />
                <title>${t("referrals.card.title", { lender: lender.name })}</title>
                <style>
                    @page {
                        margin: 14mm;
                    }
                    * {
                        box-sizing: border-box;
                        margin: 0;
                        padding: 0;
                    }
                    body {
                        color: ${colors.text};
                        font:
                            19px/1.5 system-ui,
                            sans-serif;
                        overflow-wrap: anywhere;
                        -webkit-print-color-adjust: exact;
                        print-color-adjust: exact;
                    }
                    html:lang(ta) body {
                        font-size: 16px;
                    }
                    header {
                        padding: 40px;
                        border-radius: 32px;
                        color: white;
                        background:
                            radial-gradient(circle at 92% 0, #ffffff1f 190px, #ffffff00 191px),
                            linear-gradient(135deg, ${gradients.hero.join()});
                    }
                    h1 {
                        margin: 28px 0 8px;
                        font-size: 2em;
                        line-height: 1.3;
                    }
                    h2 {
                        margin: 32px 0 14px;
                        color: ${colors.primary};
                        font-size: 0.85em;
                        text-transform: uppercase;
                    }
                    ul {
                        display: grid;
                        grid-template-columns: 1fr 1fr;
                        gap: 10px;
                        list-style: none;
                    }
                    ul li {
                        padding: 12px 18px;
                        border-radius: 16px;
                        background: ${colors.inset};
                    }
                    ul .chosen {
                        background: ${tones.primary.tint};
                        color: ${colors.primary};
                        font-weight: 700;
                    }
                    ol {
                        padding-left: 1.5em;
                    }
                    ol li {
                        margin-bottom: 10px;
                        padding-left: 6px;
                    }
                    ol li::marker,
                    a {
                        color: ${colors.primary};
                        font-weight: 700;
                    }
                    .quote {
                        margin-top: 20px;
                        padding: 14px 18px;
                        border-radius: 16px;
                        background: ${colors.amberTint};
                        font-weight: 600;
                    }
                    footer {
                        margin-top: 28px;
                        padding-top: 14px;
                        border-top: 1px solid ${colors.border};
                        color: ${colors.muted};
                        font-size: 0.8em;
                    }
                </style>
            </head>
            <body>
                <header>
                    <strong>${lender.name}</strong>
                    <h1>${greeting}</h1>
                    <p>${pitch}</p>
                </header>
                <h2>${t("referrals.card.products")}</h2>
                <ul>
                    ${products}
                </ul>
                <h2>${t("referrals.card.steps")}</h2>
                <ol>
                    <li>
                        ${t("referrals.message.getApp")}<br /><a href="${lender.appLink}"
                            >${lender.appLink}</a
                        >
                    </li>
                    <li>${signIn}</li>
                    <li>${t("referrals.card.apply")}</li>
                </ol>
                ${quote && html`<p class="quote">${quote}</p>`}
                <footer>${t("referrals.card.footer", { helpline: lender.helpline })}</footer>
            </body>
        </html>`.markup;
}
