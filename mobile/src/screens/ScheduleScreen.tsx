import { Text } from "react-native";

export default function ScheduleScreen() {
    return <Text role="heading">Schedule</Text>;
}
