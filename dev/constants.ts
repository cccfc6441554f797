/** Vite's proxy forwards this prefix to the API. */
export const API_URL = '/api';

/** The sessionStorage key of the token. */
export const TOKEN_KEY = 'preview:token';
