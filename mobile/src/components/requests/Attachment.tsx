import { Image, StyleSheet } from "react-native";

import { useAttachment } from "../../api/requests";
import { QueryPlaceholder } from "../QueryView";

interface AttachmentProps {
    path: string;
    label: string;
}

export function Attachment({ path, label }: AttachmentProps) {
    const query = useAttachment(path);
    if (!query.data) return <QueryPlaceholder query={query} />;
    return (
        <Image
            accessible
            accessibilityLabel={label}
            source={{ uri: query.data }}
            resizeMode="contain"
            style={styles.photo}
        />
    );
}

const styles = StyleSheet.create({ photo: { width: "100%", height: 220 } });
