export const enquiry = {};
