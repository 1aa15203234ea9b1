import { once } from "node:events";
import { type AddressInfo, createServer, type Socket } from "node:net";
import { createInterface } from "node:readline";

/** The server refuses every recipient at this domain. */
export const REFUSED_EMAIL_DOMAIN = "mail.invalid";

interface SmtpServer {
    url: string;
    /** Headers and body of each accepted message, oldest first. */
    messages: string[];
    close(): void;
}

function serveConnection(socket: Socket, messages: string[]): void {
    let messageLines: string[] | null = null;
    const sendReply = (reply: string): boolean => socket.write(`${reply}\r\n`);
    const lines = createInterface({ input: socket, crlfDelay: Number.POSITIVE_INFINITY });
    lines.on("error", () => socket.destroy());
    lines.on("line", (line) => {
        if (messageLines && line === ".") {
            messages.push(messageLines.join("\n"));
            messageLines = null;
            sendReply("250 OK");
        } else if (messageLines) {
            messageLines.push(line);
        } else if (line === "DATA") {
            messageLines = [];
            sendReply("354 Send the message");
        } else {
            sendReply(line.includes(`@${REFUSED_EMAIL_DOMAIN}`) ? "550 Mailbox does not exist" : "250 OK");
        }
    });
    sendReply("220 localhost");
}

/** Listens on a free loopback port and delivers nothing. */
export async function startSmtpServer(): Promise<SmtpServer> {
    const messages: string[] = [];
    const server = createServer((socket) => serveConnection(socket, messages)).listen(0, "127.0.0.1");
    await once(server, "listening");
    return { url: `smtp://127.0.0.1:${(server.address() as AddressInfo).port}`, messages, close: () => server.close() };
}
