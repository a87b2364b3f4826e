import { Text } from "react-native";

export default function PaymentResultScreen() {
    return <Text role="heading">PaymentResult</Text>;
}
