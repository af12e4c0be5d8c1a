export const MAX_TIMER_COUNT = 50;
export const MAX_NAME_LENGTH = 40;
export const MAX_NOTE_LENGTH = 300;
export const MAX_DURATION_SEC = 86_399;
