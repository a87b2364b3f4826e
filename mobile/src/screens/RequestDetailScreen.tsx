import { Text } from "react-native";

export default function RequestDetailScreen() {
    return <Text role="heading">RequestDetail</Text>;
}
