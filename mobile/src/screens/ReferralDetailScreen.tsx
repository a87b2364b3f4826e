import { Text } from "react-native";

export default function ReferralDetailScreen() {
    return <Text role="heading">ReferralDetail</Text>;
}
