import { AppProviders } from "./src/AppProviders";
import { NavigationRoot } from "./src/navigation/NavigationRoot";
import { SignedInNavigator } from "./src/navigation/SignedInNavigator";
import { usePreferencesRestored } from "./src/usePreferencesRestored";

export default function App() {
    if (!usePreferencesRestored()) return null;
    return (
        <AppProviders>
            <NavigationRoot>
                <SignedInNavigator />
            </NavigationRoot>
        </AppProviders>
    );
}
