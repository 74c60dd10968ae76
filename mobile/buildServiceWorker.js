const { generateSW } = require("workbox-build");

// Runs in the worker. Pages come from the server while it answers, so a new release shows on the next load.
async function openPage({ request }) {
  const fresh = await fetch(request, { signal: AbortSignal.timeout(3000) }).catch(() => Response.error());
  return fresh.ok ? fresh : ((await caches.match("/index.html", { ignoreSearch: true })) ?? fresh);
}

generateSW({
  globDirectory: "dist/web",
  globPatterns: ["**/*.{html,js,css,ttf,png,ico}"],
  // Crash reports need a connection, and most servers set no DSN.
  globIgnores: ["**/sentry-*.js"],
  swDest: "dist/web/service-worker.js",
  maximumFileSizeToCacheInBytes: 10 * 1024 * 1024,
  dontCacheBustURLsMatching: /^(_expo\/static|assets)\//,
  // Keeps "/" from being answered out of the precache before openPage is asked.
  directoryIndex: null,
  ignoreURLParametersMatching: [],
  runtimeCaching: [
    {
      urlPattern: ({ request, url }) =>
        request.mode === "navigate" && !/^\/(api|health|\.well-known)(\/|$)/i.test(url.pathname),
      handler: openPage,
    },
  ],
  // A worker takes over only once it holds every file of its release, so an offline start never mixes two.
  skipWaiting: true,
  clientsClaim: true,
  inlineWorkboxRuntime: true,
  sourcemap: false,
}).then(({ warnings }) => {
  if (warnings.length > 0) throw new Error(warnings.join("\n"));
});
