export interface ScheduledReminder {
    at: Date;
    title: string;
    body: string;
    loanId: string;
}

/** A phone's local notifications. */
export interface ReminderDevice {
    isAllowed(): Promise<boolean>;
    /** Shows the system's question, if it still may. `name` is what Android's settings list. */
    askPermission(name: string): Promise<boolean>;
    /** Cancels all that are waiting, and schedules these. */
    replaceAll(reminders: ScheduledReminder[], name: string): Promise<void>;
    /** Removes those waiting, those on show and any tap not yet handled. */
    clear(): Promise<void>;
    /** Reports taps, starting with one that came before anyone listened. Gives a way to stop. */
    onTap(listener: (loanId: string) => void): () => void;
}
