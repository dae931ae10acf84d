/** A phone's responder system already gives each touch to one view. */
export function ignoreStrayClicks(): void {}
