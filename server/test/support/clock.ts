/** Follows the real time until it is set; then it stands still, and moves only when told. */
export function testClock(start?: string) {
    let pinned = start ? new Date(start) : null;
    const now = () => pinned ?? new Date();
    return {
        now,
        set: (moment: string | Date | null) => void (pinned = moment ? new Date(moment) : null),
        advance: (seconds: number) => void (pinned = new Date(now().getTime() + seconds * 1000)),
    };
}
