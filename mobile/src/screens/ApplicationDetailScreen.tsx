import { Text } from "react-native";

export default function ApplicationDetailScreen() {
    return <Text role="heading">ApplicationDetail</Text>;
}
