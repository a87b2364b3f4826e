import { afterAll, beforeAll, expect, test } from "vitest";
import { startProduct } from "../support/product";

let product;
beforeAll(async () => {
    // Half past midnight on 15 June in India, and still the 14th in UTC.
    product = await startProduct({ now: "2026-06-14T19:00:00Z" });
});
afterAll(() => product.stop());

const profile = { fullName: "Anu Sample", dob: "1990-01-01", pinCode: "600001", state: "Goa" };
const noProfile = { fullName: null, dob: null, pinCode: null, state: null };
const newcomer = async () => product.signIn(await product.addCustomer(noProfile));

test("a customer is old enough from their 18th birthday in India", async () => {
    const client = await newcomer();
    const refused = await client.put("/me", { ...profile, dob: "2008-06-16" });
    expect(refused).toMatchObject({ status: 422, body: { fields: { dob: "tooYoung" } } });
    expect((await client.get("/me")).body).toMatchObject(noProfile);

    const accepted = await client.put("/me", { ...profile, dob: "2008-06-15" });
    expect(accepted).toMatchObject({ status: 200, body: { dob: "2008-06-15" } });
});

test("a date of birth can be corrected until there is a loan", async () => {
    const customer = await product.addCustomer();
    const client = await product.signIn(customer);
    expect((await client.put("/me", { dob: "1981-02-03" })).body.dob).toBe("1981-02-03");

    await product.addLoan(customer);
    const refused = await client.put("/me", { dob: "1982-03-04" });
    expect(refused).toMatchObject({ status: 422, body: { fields: { dob: "dobLocked" } } });

    const unchanged = { dob: "1981-02-03", email: "anu@example.com" };
    expect((await client.put("/me", unchanged)).body).toMatchObject(unchanged);
});

test.each(Object.keys(profile))("a first profile without %s is refused", async (field) => {
    const client = await newcomer();
    const { status, body } = await client.put("/me", { ...profile, [field]: undefined });
    expect(status).toBe(422);
    expect(Object.keys(body.fields)).toEqual([field]);
    expect((await client.get("/me")).body).toMatchObject(noProfile);
});
