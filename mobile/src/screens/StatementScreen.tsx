import { Text } from "react-native";

export default function StatementScreen() {
    return <Text role="heading">Statement</Text>;
}
