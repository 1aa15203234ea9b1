import { cpSync } from "node:fs";

for (const fileName of ["canvaskit.js", "canvaskit.wasm"]) {
    cpSync(`node_modules/canvaskit-wasm/bin/full/${fileName}`, `dev/public/${fileName}`);
}
