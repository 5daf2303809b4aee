/** Only this much of an incoming message is downloaded and parsed. */
export const maxMailBytes = 25 * 1024 * 1024;

/** Bounds the time that converting and folding one mail's text can take. */
export const maxSourceTextLength = 300_000;

export const maxAttachmentCount = 100;
export const maxReferenceCount = 20;
export const maxDeliveryErrorLength = 300;
