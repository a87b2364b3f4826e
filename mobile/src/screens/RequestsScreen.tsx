import { Text } from "react-native";

export default function RequestsScreen() {
    return <Text role="heading">Requests</Text>;
}
