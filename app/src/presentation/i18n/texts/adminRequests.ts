export const adminRequests = {};
