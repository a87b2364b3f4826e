import { afterAll, beforeAll, describe, expect, test } from "vitest";
import { startProduct } from "../support/product";
import { newMobile } from "../support/records";
import { NOW, otherThan, signInCalls } from "./support";

let product, auth;
beforeAll(async () => {
    product = await startProduct({ now: NOW });
    auth = signInCalls(product);
});
afterAll(() => product.stop());

const pass = (seconds) => product.clock.advance(seconds);
const refused = (status, code, more = {}) => ({ status, body: { code, ...more } });

describe("signing in", () => {
    test("acceptance 1: a new number is a new customer until it has a profile", async () => {
        const mobile = newMobile();
        const first = await auth.signIn(mobile);
        expect(first).toMatchObject({ isNewCustomer: true, customer: { mobile, fullName: null } });
        expect((await auth.signIn(mobile)).isNewCustomer).toBe(true);

        const profile = { fullName: "Anu", dob: "1990-01-01", pinCode: "600001", state: "Goa" };
        expect((await auth.as(first).put("/me", profile)).status).toBe(200);
        expect((await auth.as(first).get("/loans")).body.items).toEqual([]);
        expect((await auth.signIn(mobile)).isNewCustomer).toBe(false);
    });

    test("refresh and logout", async () => {
        const first = await auth.signIn(newMobile());
        const { body } = await auth.refresh(first);
        expect((await auth.as(body).get("/auth/sessions")).body.items).toHaveLength(1);
        expect((await auth.logOut(body)).status).toBe(204);
        expect(await auth.works(body)).toBe(false);
    });
});
