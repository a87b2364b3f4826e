import { NativeModules } from "react-native";
import type { Notification } from "react-native-notifications";

import type { ReminderDevice } from "./reminders.types";

const ANSWER_POLL_MS = 300;
const ANSWER_POLLS = 200;

// Expo Go lacks the native module, and without it the library throws as it loads.
const library = () =>
    // eslint-disable-next-line @typescript-eslint/no-require-imports
    (require("react-native-notifications") as typeof import("react-native-notifications"))
        .Notifications;

async function isAllowed() {
    const { alert, lockScreen, notificationCenter } = await library().ios.checkPermissions();
    return Boolean(alert || lockScreen || notificationCenter);
}

const device: ReminderDevice = {
    isAllowed,

    /** The library reports a refusal, but consent only along with a push token, so it is polled. */
    async askPermission() {
        let refused = false;
        const refusals = library()
            .events()
            .registerRemoteNotificationsRegistrationDenied(() => (refused = true));
        library().ios.registerRemoteNotifications();
        for (let poll = 0; poll < ANSWER_POLLS && !refused && !(await isAllowed()); poll++) {
            await new Promise((resolve) => setTimeout(resolve, ANSWER_POLL_MS));
        }
        refusals.remove();
        return isAllowed();
    },

    async replaceAll(reminders) {
        library().ios.cancelAllLocalNotifications();
        reminders.forEach(({ at, title, body, loanId }, index) => {
            // Its types lack `fireDate`. The whole object comes back as a tap's payload.
            const notification = { title, body, loanId, fireDate: at.getTime() };
            library().postLocalNotification(notification as unknown as Notification, index + 1);
        });
    },

    async clear() {
        library().ios.cancelAllLocalNotifications();
        library().removeAllDeliveredNotifications();
        await library().getInitialNotification();
    },

    onTap(listener) {
        const report = (notification?: Notification) => {
            const loanId: unknown = notification?.payload.loanId;
            if (typeof loanId === "string") listener(loanId);
        };
        // plugins/withReminderTaps.js keeps every tap as the initial one, and reading it clears it.
        void library().getInitialNotification().then(report);
        const events = library().events();
        const subscriptions = [
            events.registerNotificationOpened((notification, finish) => {
                report(notification);
                void library().getInitialNotification();
                finish();
            }),
            events.registerNotificationReceivedForeground((_notification, present) =>
                present({ alert: true, sound: false, badge: false }),
            ),
        ];
        return () => subscriptions.forEach((subscription) => subscription.remove());
    },
};

export const reminderDevice: ReminderDevice | null = NativeModules.RNBridgeModule ? device : null;
