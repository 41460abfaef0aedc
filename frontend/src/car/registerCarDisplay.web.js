/** A browser connects to no car, and its bundle leaves the car library out. */
export function registerCarDisplay() {}
