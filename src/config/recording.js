export const MAX_RECORDING_MS = 15000;
export const METERING_INTERVAL_MS = 50;
