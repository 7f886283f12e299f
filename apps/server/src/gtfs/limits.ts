export const MAX_ARCHIVE_MEGABYTES = 50;
export const MAX_UNCOMPRESSED_MEGABYTES = 100;
export const MAX_ARCHIVE_ENTRIES = 1000;
export const MAX_ROWS_PER_FILE = 2_000_000;
export const MAX_FREQUENCY_TRIPS = 200_000;
export const MAX_DEPARTURES = 20_000;

// Snapping stops to a shape takes memory in proportion to the product of these two.
export const MAX_STOPS_PER_TRIP = 300;
export const MAX_POINTS_PER_SHAPE = 30_000;
