import path from "node:path";
import { parseArgs } from "node:util";
import { decodeAudioFile } from "./bank/ffmpeg";
import { updateBank } from "./bank/updateBank";
import { readSourceDirectory } from "./import/readSourceDirectory";

updateBank(() => {
    const { positionals } = parseArgs({ allowPositionals: true });
    if (positionals.length !== 1) {
        throw new Error("Usage: npm run sounds:import -- DIRECTORY");
    }
    // npm runs scripts in the project root and passes the caller's working directory as INIT_CWD.
    return readSourceDirectory(path.resolve(process.env.INIT_CWD ?? ".", positionals[0]), decodeAudioFile);
});
