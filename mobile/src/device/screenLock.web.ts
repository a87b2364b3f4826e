// A page cannot ask for the computer's own lock, so a locked app stays locked until it is online.

export async function hasScreenLock(): Promise<boolean> {
    return false;
}

export async function passScreenLock(): Promise<boolean> {
    return false;
}
