import { Text } from "react-native";

export default function LoanDetailScreen() {
    return <Text role="heading">LoanDetail</Text>;
}
