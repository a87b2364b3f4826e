import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen } from "@testing-library/react-native";

import { launch, phone, setNow } from "../../test/app";
import release from "../../test/fixtures/saved-by-0.1.0.json";
import { hardware } from "../../test/hardware";
import { press } from "../../test/signIn";

// The fixture is what version 0.1.0 stored, with Loan Detail open. Never edit it to pass: if a
// saved shape must change, raise SAVED_FORMAT, expect the lock screen here and add a new fixture.

const asText = (values) => Object.entries(values).map(([key, v]) => [key, JSON.stringify(v)]);

test("what version 0.1.0 saved opens offline, on the screen where it was left", async () => {
    await AsyncStorage.multiSet(asText(release.storage));
    asText(release.keychain).forEach(([key, text]) => hardware.keychain.set(key, text));
    setNow(release.savedAtMs + 60_000);
    hardware.uptimeMs = 60_000;
    await phone.goOffline();
    await launch();

    await screen.findByText(/as of 6 Jan 2027/);
    await screen.findByText("₹7,500 left on the EMI due 9 January");
    await press(/EMI schedule/);
    await screen.findAllByText(/9 Feb/);
    await press("Back");
    await press("Back");
    await screen.findByText("Release Sample");
    await screen.findAllByText("₹20,000");
});
