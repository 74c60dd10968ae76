import { once } from "node:events";
import { createServer } from "node:http";
import { text } from "node:stream/consumers";

/** Takes envelopes on the loopback interface as Sentry would, and keeps each whole request. */
export async function startSentryMock() {
  const requests = [];
  const server = createServer(async (req, res) => {
    requests.push({ url: req.url, headers: req.headers, body: await text(req) });
    res.writeHead(200, { "Access-Control-Allow-Origin": "*", Connection: "close" }).end("{}");
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  return {
    dsn: `http://publickey@127.0.0.1:${server.address().port}/7`,
    requests,
    /** An envelope is a header line, then a header line and a payload line for its item. */
    events: () => requests.map(({ body }) => JSON.parse(body.split("\n")[2])),
    stop: () => server.close().closeAllConnections(),
  };
}
