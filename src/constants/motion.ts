export const PRESS_DELAY_MS = 70;
export const PRESS_DURATION_MS = 120;
export const PRESSED_SCALE = 0.98;
export const PRESSED_OPACITY = 0.8;

export const TRANSITION_DURATION_MS = 220;
export const ENTRANCE_DURATION_MS = 350;
export const SKELETON_PULSE_DURATION_MS = 900;
export const TOAST_VISIBLE_MS = 4000;
