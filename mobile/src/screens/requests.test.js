import { screen } from "@testing-library/react-native";

import { renderScreen } from "../../test/app";
import { press, type } from "../../test/signIn";

test("a new request opens its detail, and is then in the list", async () => {
    await renderScreen("NewRequest", { category: "other" });
    await type("Description", "Please call me back.");
    await press("Submit request");
    expect(await screen.findByText("Request 10001")).toBeOnTheScreen();
    await press("Back");
    await press(/^Requests/, "tab");
    expect(await screen.findByRole("button", { name: /Submitted/ })).toBeOnTheScreen();
});
