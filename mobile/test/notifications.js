/** A phone's notification centre, behind the libraries of both platforms. */
export const centre = {
    reset() {
        Object.assign(centre, {
            allowed: false,
            /** How the customer answers the system's question. */
            consents: true,
            asked: 0,
            waiting: [],
            lastTap: null,
            tapListeners: new Set(),
        });
    },

    tap(loanId) {
        centre.lastTap = loanId;
        centre.tapListeners.forEach((listener) => listener(loanId));
    },
};

function ask() {
    centre.asked++;
    centre.allowed ||= centre.consents;
}

function listenForTaps(listener) {
    centre.tapListeners.add(listener);
    return { remove: () => centre.tapListeners.delete(listener) };
}

const responseTo = (loanId) => ({ notification: { request: { content: { data: { loanId } } } } });

export const expoNotifications = {
    AndroidImportance: { NONE: 2, DEFAULT: 5 },
    SchedulableTriggerInputTypes: { DATE: "date" },
    setNotificationHandler() {},
    setNotificationChannelAsync: async () => {},
    getNotificationChannelAsync: async () => null,
    getPermissionsAsync: async () => ({ granted: centre.allowed }),
    requestPermissionsAsync: async () => ask(),
    cancelAllScheduledNotificationsAsync: async () => void (centre.waiting = []),
    dismissAllNotificationsAsync: async () => {},
    async scheduleNotificationAsync({ content: { title, body, data }, trigger }) {
        await centre.beforeScheduling?.();
        centre.waiting.push({ at: trigger.date.toISOString(), title, body, loanId: data.loanId });
    },
    getLastNotificationResponse: () => centre.lastTap && responseTo(centre.lastTap),
    clearLastNotificationResponse: () => void (centre.lastTap = null),
    addNotificationResponseReceivedListener: (listener) =>
        listenForTaps((loanId) => listener(responseTo(loanId))),
};

/** The native side of react-native-notifications, so that its own JavaScript runs in the tests. */
export function iosBridge(emit) {
    return {
        checkPermissions: async () => ({ alert: centre.allowed }),
        requestPermissions() {
            ask();
            if (!centre.allowed) emit("remoteNotificationsRegistrationDenied");
        },
        cancelAllLocalNotifications: () => void (centre.waiting = []),
        removeAllDeliveredNotifications() {},
        finishHandlingAction() {},
        postLocalNotification({ fireDate, title, body, loanId }, id) {
            centre.waiting[id - 1] = { at: new Date(fireDate).toISOString(), title, body, loanId };
        },
        async getInitialNotification() {
            const loanId = centre.lastTap;
            centre.lastTap = null;
            return loanId && { loanId };
        },
    };
}
