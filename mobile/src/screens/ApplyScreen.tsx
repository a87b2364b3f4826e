import { Text } from "react-native";

export default function ApplyScreen() {
    return <Text role="heading">Apply</Text>;
}
