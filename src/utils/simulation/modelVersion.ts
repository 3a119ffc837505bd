/** Identifies the rules and the snapshot format. Saves and exports carry it. */
export const MODEL_VERSION = 1;
