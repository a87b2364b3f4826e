import { Text } from "react-native";

export default function ReferScreen() {
    return <Text role="heading">Refer</Text>;
}
