import { once } from "node:events";
import { createServer } from "node:http";
import { text } from "node:stream/consumers";

/** A loopback HTTP server that keeps its requests. Set `answer`; one that does nothing hangs. */
export async function startStandIn() {
    const standIn = {
        url: "",
        requests: [],
        answer: (response) => response.end("OK"),
        stop: () => (server.closeAllConnections(), new Promise((done) => server.close(done))),
    };
    const server = createServer(async (request, response) => {
        const { method, url, headers } = request;
        standIn.requests.push({ method, url, headers, body: await text(request) });
        standIn.answer(response);
    });
    await once(server.listen(0, "127.0.0.1"), "listening");
    standIn.url = `http://127.0.0.1:${server.address().port}`;
    return standIn;
}
