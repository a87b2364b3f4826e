import { act, fireEvent, screen } from "@testing-library/react-native";

import { CODE } from "./fake";

export async function press(name, role = "button") {
    const control = await screen.findByRole(role, { name });
    await act(async () => fireEvent.press(control));
}

export async function type(label, text) {
    const field = await screen.findByLabelText(label);
    await act(async () => fireEvent.changeText(field, text));
}

export const enterCode = (code = CODE) => type("6-digit code", code);

export async function askForCode(mobile) {
    await type("Mobile number", mobile);
    if (!screen.queryByRole("checkbox", { checked: true })) await press(/I accept/, "checkbox");
    await press("Send code");
}

export async function unlock() {
    await press(/^Send code to/);
    await enterCode();
}
