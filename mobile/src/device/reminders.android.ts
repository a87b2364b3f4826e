// react-native-notifications cannot schedule on Android.
import * as Notifications from "expo-notifications";

import type { ReminderDevice } from "./reminders.types";

const CHANNEL = "emi-reminders";

const nameChannel = (name: string) =>
    Notifications.setNotificationChannelAsync(CHANNEL, {
        name,
        importance: Notifications.AndroidImportance.DEFAULT,
    });

async function isAllowed() {
    const { granted } = await Notifications.getPermissionsAsync();
    const channel = await Notifications.getNotificationChannelAsync(CHANNEL);
    return granted && channel?.importance !== Notifications.AndroidImportance.NONE;
}

export const reminderDevice: ReminderDevice | null = {
    isAllowed,

    async askPermission(name) {
        // Android 13 asks only once the app has a channel.
        await nameChannel(name);
        await Notifications.requestPermissionsAsync();
        return isAllowed();
    },

    async replaceAll(reminders, name) {
        await Notifications.cancelAllScheduledNotificationsAsync();
        if (reminders.length > 0) await nameChannel(name);
        for (const { at, title, body, loanId } of reminders) {
            await Notifications.scheduleNotificationAsync({
                content: { title, body, data: { loanId } },
                trigger: {
                    type: Notifications.SchedulableTriggerInputTypes.DATE,
                    date: at,
                    channelId: CHANNEL,
                },
            });
        }
    },

    async clear() {
        await Notifications.cancelAllScheduledNotificationsAsync();
        await Notifications.dismissAllNotificationsAsync();
        Notifications.clearLastNotificationResponse();
    },

    onTap(listener) {
        Notifications.setNotificationHandler({
            handleNotification: async () => ({
                shouldShowBanner: true,
                shouldShowList: true,
                shouldPlaySound: false,
                shouldSetBadge: false,
            }),
        });
        const report = (response: Notifications.NotificationResponse | null) => {
            const loanId = response?.notification.request.content.data?.loanId;
            if (typeof loanId !== "string") return;
            Notifications.clearLastNotificationResponse();
            listener(loanId);
        };
        report(Notifications.getLastNotificationResponse());
        const taps = Notifications.addNotificationResponseReceivedListener(report);
        return () => taps.remove();
    },
};
