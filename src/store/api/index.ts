export { abortQuery } from './abortQuery';
export { SLOW_REQUEST_MS } from './baseApi';
export { api, flattenPages } from './pagedEndpoints';
export * from './generated';
export { limits } from './generatedLimits';
export { waitForBookingRequests } from './waitForBookingRequests';
