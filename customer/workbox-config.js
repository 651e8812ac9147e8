// The service worker caches the app itself. The app caches its data, so that sign-out can clear it.
module.exports = {
  globDirectory: 'dist',
  globPatterns: ['**/*.{html,js,css,ttf}', '{manifest.json,favicon.ico,icon-*.png}'],
  // The map needs the network anyway, and loads only when it is shown. Fonts are under node_modules,
  // which the default value ignores.
  globIgnores: ['**/map-canvas-*.js'],
  maximumFileSizeToCacheInBytes: 5 * 1024 * 1024,
  // Expo puts a content hash in these names, so the worker can reuse the browser's copy.
  dontCacheBustURLsMatching: /^(_expo|assets)\//,
  swDest: 'dist/sw.js',
  navigateFallback: '/index.html',
  navigateFallbackDenylist: [/^\/(api|partner)(\/|\?|$)/],
  clientsClaim: true,
  inlineWorkboxRuntime: true,
  sourcemap: false,
};
