import type { PaymentLauncher } from "./paymentLauncher.types";

const WATCH_MS = 250;

export const paymentLauncher: PaymentLauncher = {
    // The window opens before anything is awaited, so a pop-up blocker lets a direct tap through.
    async start({ checkoutUrl }) {
        const checkout = window.open(checkoutUrl, "_blank", "popup,width=440,height=720");
        if (!checkout) return "unopened";
        while (!checkout.closed) await new Promise((resolve) => setTimeout(resolve, WATCH_MS));
        return "pending";
    },
};
