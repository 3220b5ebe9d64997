/** Day 0 of a spreadsheet's serial dates, in the 1900 date system. */
export const SERIAL_EPOCH = Date.UTC(1899, 11, 30);
