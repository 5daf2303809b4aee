/** Only this much of an incoming message is downloaded and parsed. */
export const maxMailBytes = 25 * 1024 * 1024;

/** The encoded bytes that are decoded, over all the parts of a type. HTML can embed images. */
export const maxBodyBytesByPartType = { plain: 1024 * 1024, html: 4 * 1024 * 1024, other: 1024 * 1024 };

/** Bounds the time that converting and folding one mail's text can take. */
export const maxSourceTextLength = 300_000;

export const maxAttachmentCount = 100;
export const maxReferenceCount = 20;
export const maxDeliveryErrorLength = 300;
