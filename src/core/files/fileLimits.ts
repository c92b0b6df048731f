export const MAX_FILE_BYTES = 50_000_000;
/** The sum of the XML parts that are read from one Office archive. */
export const MAX_UNPACKED_BYTES = 25_000_000;
/** The text of one attachment. */
export const MAX_TEXT_LENGTH = 500_000;
/** The images and PDFs of one message. Base64 makes them 20 MB of the request. */
export const MAX_INLINE_BYTES = 15_000_000;
