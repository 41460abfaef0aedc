/** Keyboard shortcuts exist only in the web planner. */
export function useShortcut() {}
