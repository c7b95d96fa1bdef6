export const METRO_PORT = 8081;
export const API_PORT = 3000;
/** The API behind the proxy that lets the preview's origin call it. */
export const PREVIEW_API_PORT = 3001;
