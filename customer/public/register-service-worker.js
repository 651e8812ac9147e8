/* global navigator, window */
// `npm run build` generates sw.js from workbox-config.js. Insecure origins have no `serviceWorker`.
window.addEventListener('load', () => navigator.serviceWorker?.register('/sw.js'));
