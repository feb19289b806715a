/** A phone build holds every screen already. */
export function preloadAlertScreens(): void {}
