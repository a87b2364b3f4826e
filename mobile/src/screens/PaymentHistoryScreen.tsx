import { Text } from "react-native";

export default function PaymentHistoryScreen() {
    return <Text role="heading">PaymentHistory</Text>;
}
