import { Text } from "react-native";

export default function ApplicationFormScreen() {
    return <Text role="heading">ApplicationForm</Text>;
}
