import { Text } from "react-native";

export default function NewRequestScreen() {
    return <Text role="heading">NewRequest</Text>;
}
