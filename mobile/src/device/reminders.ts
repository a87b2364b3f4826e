import type { ReminderDevice } from "./reminders.types";

/** A browser cannot show anything once its tab is closed. Android and iOS have their own files. */
export const reminderDevice: ReminderDevice | null = null;
