import { Text } from "react-native";

export default function PayEmiScreen() {
    return <Text role="heading">PayEmi</Text>;
}
