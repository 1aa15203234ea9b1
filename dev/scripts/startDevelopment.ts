// Starts the development server and then Expo. When either exits, so does the other.
import "./copyCanvasKit";
import { type ChildProcess, type SpawnOptions, spawn } from "node:child_process";
import { networkInterfaces } from "node:os";
import { setTimeout as sleep } from "node:timers/promises";

const HEALTH_POLL_INTERVAL_MS = 500;

// The project uses no Expo account or service, so the CLI has no reason to reach the internet.
const EXPO_DEFAULTS = { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", EXPO_UNSTABLE_HEADLESS: "1" };

const { PORT: apiPort = "8080", ...environment } = process.env;
const childProcesses: ChildProcess[] = [];

function stopAllProcesses(exitCode: number): never {
    for (const childProcess of childProcesses) {
        childProcess.kill();
    }
    process.exit(exitCode);
}

function startProcess(command: string, commandArguments: string[], options: SpawnOptions): void {
    const childProcess = spawn(command, commandArguments, { stdio: "inherit", ...options });
    childProcess.on("exit", (exitCode) => stopAllProcesses(exitCode ?? 1));
    childProcess.on("error", (error) => {
        console.error(`Cannot run ${command}: ${error.message}`);
        stopAllProcesses(1);
    });
    childProcesses.push(childProcess);
}

/** A phone opens checkout and booking pages at this address. */
function getNetworkAddress(): string {
    const addresses = Object.values(networkInterfaces()).flat();
    return addresses.find((address) => address?.family === "IPv4" && !address.internal)?.address ?? "localhost";
}

function isServerHealthy(): Promise<boolean> {
    return fetch(`http://127.0.0.1:${apiPort}/health`).then(
        (response) => response.ok,
        () => false,
    );
}

async function main(): Promise<void> {
    process.on("SIGINT", () => stopAllProcesses(0));
    process.on("SIGTERM", () => stopAllProcesses(0));

    startProcess("cargo", ["run", "-p", "slowlight-dev"], {
        cwd: "server",
        env: { PUBLIC_URL: `http://${getNetworkAddress()}:${apiPort}`, ...environment, PORT: apiPort },
    });
    while (!(await isServerHealthy())) {
        await sleep(HEALTH_POLL_INTERVAL_MS);
    }

    // NativeWind applies its styles on a phone only if the working directory is the project root.
    startProcess("expo", ["start", "--dev-client", ...process.argv.slice(2)], {
        cwd: "dev",
        env: { ...EXPO_DEFAULTS, ...environment, EXPO_PUBLIC_API_PORT: apiPort },
    });
}

void main();
