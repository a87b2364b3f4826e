import { Text } from "react-native";

export default function DevicesScreen() {
    return <Text role="heading">Devices</Text>;
}
