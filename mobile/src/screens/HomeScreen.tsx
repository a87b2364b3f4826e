import { Text } from "react-native";

export default function HomeScreen() {
    return <Text role="heading">Home</Text>;
}
