import { addPerson, setStatus } from "../server/test/support/referrals";
import { signIn } from "./support/signIn";
import { expect, expectAccessible, test } from "./support/test";

async function fillTractorLoan(page, product, applicant, tenure) {
    await signIn(page, product, applicant);
    await page.getByRole("tab", { name: /^Apply/ }).click();
    await page.getByRole("button", { name: /^Tractor loan/ }).click();
    await page.getByLabel("Loan amount").fill("6,50,000");
    await page.getByLabel("Tenure in months").fill(tenure);
    await page.getByLabel("Monthly income").fill("Rs. 45,000");
    await page.getByLabel("Occupation").fill("Farmer");
}

const submit = (page) => page.getByRole("button", { name: "Submit application" }).click();

test("acceptance 8: a tractor loan for 6 months shows a tenure error", async ({
    page,
    product,
}) => {
    const applicant = await addPerson(product);
    await fillTractorLoan(page, product, applicant, "6");
    await submit(page);
    await expect(page.getByText("Enter a tenure from 12 to 84 months.")).toBeVisible();
    expect((await applicant.read("/applications")).items).toEqual([]);
    await expectAccessible(page);
});

test("a referred applicant shares the progress, follows it, and stops sharing", async ({
    page,
    product,
}) => {
    const referrer = await addPerson(product, { fullName: "Asha Sample" });
    const applicant = await addPerson(product);
    const { body: referral } = await referrer.refer({ mobile: applicant.mobile });
    const shownToReferrer = async () =>
        (await referrer.read(`/referrals/${referral.id}`)).application;
    const name = "Let Asha, who referred you, see this application's progress";

    await fillTractorLoan(page, product, applicant, "36");
    await expect(page.getByRole("checkbox", { name })).not.toBeChecked();
    await page.getByRole("checkbox", { name }).click();
    await submit(page);
    await expect(page.getByTestId("timeline")).toContainText("Submitted");
    const [application] = (await applicant.read("/applications")).items;
    expect(application).toMatchObject({ amount: 65_000_000, monthlyIncome: 4_500_000 });

    await setStatus(product, "applications", application, "docsRequired", "Bring the land record");
    await page.getByRole("button", { name: "Refresh" }).click();
    await expect(page.getByTestId("timeline")).toContainText("Bring the land record");
    expect(await shownToReferrer()).toEqual({ stage: "docsRequired" });
    await expectAccessible(page);

    await page.getByRole("switch", { name }).click();
    await expect(page.getByRole("switch", { name })).not.toBeChecked();
    expect(await shownToReferrer()).toBeNull();

    await page.getByRole("button", { name: "Back" }).click();
    await expect(page.getByTestId("application")).toContainText("Documents required");
    await expect(page.getByText("You have an open application")).toBeVisible();
    await expectAccessible(page);
});
