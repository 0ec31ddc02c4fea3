// Ten times a usual user's data is 30,000 photos of 300 kB and about 50 MB of data.json.
export const MAX_ENTRY_COUNT = 500_000;
export const MAX_DIRECTORY_BYTE_SIZE = 100_000_000;
export const MAX_DATA_BYTE_SIZE = 200_000_000;
export const MAX_PHOTO_BYTE_SIZE = 50_000_000;
